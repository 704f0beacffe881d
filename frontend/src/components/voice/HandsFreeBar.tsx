import type { HandsFree } from '../../hooks/voice/useHandsFree';
import type { HueName } from '../../theme/colours';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Chip } from '../kit/Chip';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { TutorComposer } from '../tutors/TutorComposer';
import { TutorPortrait } from '../tutors/TutorPortrait';
import { MicrophoneNotice } from './MicrophoneNotice';
import { Pulse } from './Pulse';
import { NO_VOICE } from './ReadAloud';

function describe({
  chat,
  mode,
  speaking,
  heard,
  asksQuestion,
  canCheck,
  unsure,
}: HandsFree['view']): [string, string, HueName] {
  if (mode === 'failed') return ['Stepwell could not hear', 'Tap to try again', 'amber'];
  if (mode !== 'running') return ['Paused', 'Tap to carry on', 'neutral'];
  if (speaking) return [`${chat.tutor.name} is speaking`, 'Tap to interrupt', 'accent'];
  if (chat.thinking) return ['One moment', 'The reply is on its way', 'accent'];
  if (unsure) return [`Do you mean ${unsure}?`, 'Say yes or no', 'good'];
  const toAnswer = canCheck ? 'Say done, or undo' : 'Answer, or say hint';
  const words = asksQuestion ? toAnswer : 'Say next, repeat or help';
  return ['Listening', heard ? `“${heard}”` : words, 'good'];
}

/** Takes the place of the message box while a session runs by voice. */
export function HandsFreeBar({
  handsFree: { view, start, stop, interrupt, undo },
}: {
  handsFree: HandsFree;
}) {
  const { colours, cramped } = useTheme();
  const { chat, mode } = view;
  const close = <IconButton label="Stop hands-free" icon="close" hue="neutral" onPress={stop} />;

  if (mode === 'denied' || mode === 'unavailable') {
    return (
      <Stack gap="sm">
        <Row gap="sm" align="flex-start">
          <Stack grow>
            <MicrophoneNotice state={mode} />
          </Stack>
          {close}
        </Row>
        <TutorComposer chat={chat} autoFocus />
      </Stack>
    );
  }

  const [title, detail, hue] = describe(view);
  const { ink, tint } = colours.hues[hue];
  const running = mode === 'running';
  return (
    <Stack gap="sm">
      {!view.hasVoice && <Notice kind="warning" icon="volume-mute" message={NO_VOICE} />}
      {running && view.soFar !== '' && (
        <Row gap="sm" justify="space-between">
          <Text variant="label" aria-live="polite">{`Heard: ${view.soFar}`}</Text>
          <Chip icon="arrow-undo-outline" label="Undo" onPress={undo} />
        </Row>
      )}
      <Row gap="sm">
        <Touchable
          label={`${title}. ${detail}`}
          onPress={running ? interrupt : start}
          style={{
            flex: 1,
            padding: space.sm,
            paddingRight: space.md,
            borderRadius: radius.lg,
            backgroundColor: tint,
          }}
        >
          <Row gap="sm">
            {!cramped && (
              <TutorPortrait id={chat.characterId} size={44} mood={chat.thinking ? 'thinking' : 'calm'} />
            )}
            <Stack grow gap="none">
              <Text variant="label" tone={hue}>
                {title}
              </Text>
              {!cramped && <Text variant="small">{detail}</Text>}
            </Stack>
            {running ? <Pulse shape="wave" colour={ink} /> : <Icon name="play" tone={hue} />}
          </Row>
        </Touchable>
        {close}
      </Row>
    </Stack>
  );
}
