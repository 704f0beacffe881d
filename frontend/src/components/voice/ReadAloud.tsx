import { useEffect, useEffectEvent } from 'react';
import { useReadAloud } from '../../hooks/voice/useReadAloud';
import { useIsShowing } from '../kit/useIsShowing';
import type { VoiceStyle } from '../../services/narrator';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../kit/IconButton';
import { useToast } from '../kit/Toast';

export const NO_VOICE = 'This device has no voice to read with. You can add one in its speech settings.';

interface ReadAloudProps {
  label: string;
  /** Markdown or plain text. */
  text: string;
  /** Starts by itself, and again when the text changes, for learners who chose audio first. */
  autoplay?: boolean;
  voice?: VoiceStyle;
  /** Told which of `sentencesOf(text)` is being read, so that the screen can mark it. */
  onSentence?: (index: number | null) => void;
}

export function ReadAloud({ label, text, autoplay = false, voice, onSentence }: ReadAloudProps) {
  const { sentence, read, stop } = useReadAloud(voice);
  const toast = useToast();
  const showing = useIsShowing();
  const playsUnasked = useTheme().audioFirst && autoplay && showing;

  const readUnasked = useEffectEvent(read);
  useEffect(() => {
    if (playsUnasked) void readUnasked(text);
    return stop;
  }, [playsUnasked, text, stop]);
  useEffect(() => onSentence?.(sentence), [onSentence, sentence]);

  if (sentence !== null)
    return <IconButton label="Stop reading" icon="stop-circle" tone="accent" onPress={stop} />;
  const play = async () => (await read(text)) === 'noVoice' && toast.show(NO_VOICE);
  return <IconButton label={label} icon="volume-high" tone="accent" onPress={() => void play()} />;
}
