import { useCallback, useEffect, useId, useSyncExternalStore } from 'react';
import { useIsShowing } from '../../components/kit/useIsShowing';
import type { VoiceStyle } from '../../services/narrator';
import { useServices } from '../app/useServices';
import { useSettings } from '../app/useSettings';

const PLAIN_VOICE: VoiceStyle = { rate: 1, pitch: 1 };

/** Reads markdown aloud. A new reading stops any other, and leaving the screen stops this one. */
export function useReadAloud({ rate, pitch }: VoiceStyle = PLAIN_VOICE) {
  const { narrator } = useServices();
  const [{ speechRate }] = useSettings();
  const reader = useId();
  const showing = useIsShowing();

  /** Which of `sentencesOf(text)` is being read, or null. */
  const sentence = useSyncExternalStore(narrator.reading.subscribe, () => {
    const reading = narrator.reading.get();
    return reading?.reader === reader ? reading.sentence : null;
  });
  const read = useCallback(
    (text: string, speed = speechRate) => narrator.read(reader, text, { rate: rate * speed, pitch }),
    [narrator, reader, rate, speechRate, pitch],
  );
  const stop = useCallback(() => {
    if (narrator.reading.get()?.reader === reader) narrator.stop();
  }, [narrator, reader]);
  useEffect(() => (showing ? stop : undefined), [showing, stop]);

  return { sentence, read, stop };
}
