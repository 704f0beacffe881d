import { sumBy } from '@stepwell/domain/core/numbers';
import { Platform, useWindowDimensions, type TextInputKeyPressEvent } from 'react-native';
import { useObservable } from '../../hooks/app/useObservable';
import type { TutorChat } from '../../hooks/tutors/useTutorChat';
import { layout, space, TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../kit/IconButton';
import { DictationField } from '../voice/DictationField';

/** The box grows to this many lines and then scrolls, so Send stays above the keyboard. */
const MOST_LINES = 4;
const BESIDE_THE_TEXT = 2 * TARGET + 4 * space.lg;
const LETTER_WIDTH = 0.56;

interface TutorComposerProps {
  chat: TutorChat;
  autoFocus?: boolean;
  autoListen?: boolean;
}

export function TutorComposer({ chat, ...field }: TutorComposerProps) {
  const text = useObservable(chat.typed);
  const { type, cramped } = useTheme();
  const { fontSize } = type('body');
  const room = Math.min(useWindowDimensions().width, layout.column) - BESIDE_THE_TEXT;
  // A browser's text box does not grow by itself.
  const lines = sumBy(text.split('\n'), (line) =>
    Math.max(1, Math.ceil((line.length * fontSize * LETTER_WIDTH) / room)),
  );
  const mostLines = cramped ? MOST_LINES / 2 : MOST_LINES;
  const send = () => void chat.send(text);

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const key = event.nativeEvent;
    if (Platform.OS !== 'web' || key.key !== 'Enter') return;
    if (('shiftKey' in key && key.shiftKey) || ('isComposing' in key && key.isComposing)) return;
    event.preventDefault();
    send();
  }

  return (
    <DictationField
      label={`Ask ${chat.tutor.name}`}
      hideLabel
      answered
      placeholder={cramped ? 'Ask…' : `Ask ${chat.tutor.name}…`}
      value={text}
      onChangeText={chat.typed.set}
      onKeyPress={sendOnEnter}
      {...field}
      lines={Math.min(lines, mostLines)}
      numberOfLines={Platform.OS === 'web' ? 1 : mostLines}
      beside={
        <IconButton
          label="Send"
          icon="arrow-up"
          hue="accent"
          disabled={!text.trim() || chat.thinking !== null}
          onPress={send}
        />
      }
    />
  );
}
