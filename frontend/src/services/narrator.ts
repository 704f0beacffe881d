import { sentencesOf, speakable } from '@stepwell/domain/voice/speakable';
import { observable } from './observable';

export interface VoiceStyle {
  rate: number;
  pitch: number;
}

export interface Speech {
  /** Resolves when the sentence ends or is stopped. Rejects if the device has no voice. */
  say(sentence: string, style: VoiceStyle): Promise<void>;
  stop(): void;
}

type ReadingEnd = 'finished' | 'stopped' | 'noVoice';

/** The app's one voice. It reads a sentence at a time, which keeps under Android's length limit and shows the place. */
export function createNarrator(speech: Speech) {
  const reading = observable<{ reader: string; sentence: number } | null>(null);
  let turn = 0;

  function stop() {
    turn += 1;
    if (reading.get()) speech.stop();
    reading.set(null);
  }

  async function read(reader: string, markdown: string, style: VoiceStyle): Promise<ReadingEnd> {
    stop();
    const ownTurn = turn;
    for (const [index, sentence] of sentencesOf(markdown).entries()) {
      reading.set({ reader, sentence: index });
      const spoke = await speech.say(speakable(sentence), style).then(
        () => true,
        () => false,
      );
      // A browser reports a stopped sentence as an error, so the turn is checked first.
      if (turn !== ownTurn) return 'stopped';
      if (spoke) continue;
      reading.set(null);
      return 'noVoice';
    }
    reading.set(null);
    return 'finished';
  }

  return { reading, read, stop };
}

export type Narrator = ReturnType<typeof createNarrator>;
