import { isTeaching } from '@stepwell/domain/session/position';
import { QUICK_REPLIES } from '@stepwell/domain/tutors/requests';
import type { LiveSession } from '../../hooks/session/useSession';
import type { TutorChat } from '../../hooks/tutors/useTutorChat';
import type { HandsFree } from '../../hooks/voice/useHandsFree';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../kit/Button';
import { Icon, type IconName } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { Touchable } from '../kit/Touchable';
import { TutorComposer } from '../tutors/TutorComposer';
import { HandsFreeBar } from '../voice/HandsFreeBar';

/** How the message box was opened, or null while it is closed. */
export type Composing = 'typing' | 'speaking' | null;

interface ToolProps {
  label: string;
  icon: IconName;
  /** Left out, the button is greyed and keeps its place. */
  onPress?: () => void;
  isOpen?: boolean;
}

function Tool({ label, icon, onPress, isOpen }: ToolProps) {
  const { hues } = useTheme().colours;
  return (
    <Touchable
      label={label}
      aria-expanded={isOpen}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={{
        flexGrow: 1,
        alignItems: 'center',
        borderRadius: radius.lg,
        backgroundColor: hues[isOpen ? 'accent' : 'neutral'].tint,
        opacity: onPress ? 1 : 0.4,
      }}
    >
      <Icon name={icon} size={24} tone={isOpen ? 'accent' : undefined} />
    </Touchable>
  );
}

interface SessionFooterProps extends LiveSession {
  button: string;
  decline?: string;
  chat: TutorChat;
  handsFree: HandsFree;
  composing: Composing;
  onCompose: (composing: Composing) => void;
  onLookBack?: () => void;
}

export function SessionFooter({
  session,
  dispatch,
  button,
  decline,
  chat,
  handsFree,
  composing,
  onCompose,
  onLookBack,
}: SessionFooterProps) {
  const { cramped } = useTheme();
  const hasTools = isTeaching(session.step) && !handsFree.on;
  return (
    <>
      {hasTools && composing && (
        <TutorComposer chat={chat} autoFocus={composing === 'typing'} autoListen={composing === 'speaking'} />
      )}
      <Row wrap align="stretch" style={{ gap: 6 }}>
        {hasTools && (
          <>
            {chat.isAsking ? (
              <Tool
                label={QUICK_REPLIES.hint}
                icon="bulb-outline"
                onPress={chat.hasHint ? chat.hint : undefined}
              />
            ) : (
              <Tool label="Previous card" icon="arrow-undo-outline" onPress={onLookBack} />
            )}
            <Tool
              label={`Chat with ${chat.tutor.name}`}
              icon="chatbubble-outline"
              isOpen={!!composing}
              onPress={() => onCompose(composing ? null : 'typing')}
            />
            {!composing && (
              <Tool label="Use the microphone" icon="mic-outline" onPress={() => onCompose('speaking')} />
            )}
          </>
        )}
        <Button
          label={button}
          onPress={() => dispatch({ type: 'next' })}
          style={{ flexGrow: 20, flexShrink: 1, flexBasis: cramped ? '100%' : 120, paddingHorizontal: 8 }}
        />
      </Row>
      {decline && <Button kind="secondary" label={decline} onPress={() => dispatch({ type: 'decline' })} />}
      {handsFree.on && <HandsFreeBar handsFree={handsFree} />}
    </>
  );
}
