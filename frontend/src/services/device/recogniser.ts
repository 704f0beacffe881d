import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { recognitionModule } from './recognitionModule';

export type ListeningEnd = 'done' | 'denied' | 'unavailable' | 'failed';

const ENDS: Partial<Record<ExpoSpeechRecognitionErrorCode, ListeningEnd>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  'audio-capture': 'unavailable',
  'no-speech': 'done',
  'speech-timeout': 'done',
  aborted: 'done',
};

const OPTIONS: ExpoSpeechRecognitionOptions = {
  lang: 'en-GB',
  interimResults: true,
  // The library's own mode, "measurement", leaves an iPhone's voice very quiet afterwards.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    mode: 'default',
  },
};

/** A device has one recogniser, and its events do not say whose turn they belong to. */
let current: Promise<ListeningEnd> | null = null;

/** Ends any listening, and resolves once the microphone is off. */
export async function closeMicrophone(): Promise<void> {
  if (!current) return;
  recognitionModule.recogniser?.abort();
  await current;
}

/** Listens until the speaker pauses or `signal` stops it. `onHeard` gets the whole phrase so far, each time it changes. */
export async function listen(onHeard: (phrase: string) => void, signal: AbortSignal): Promise<ListeningEnd> {
  const recogniser = recognitionModule.recogniser;
  if (!recogniser?.isRecognitionAvailable()) return 'unavailable';
  if (!(await recognitionModule.mayListen())) return 'denied';
  await closeMicrophone();
  if (signal.aborted) return 'done';

  const turn = new Promise<ListeningEnd>((resolve) => {
    const stop = () => recogniser.stop();
    const finish = (end: ListeningEnd) => {
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', stop);
      if (current === turn) current = null;
      resolve(end);
    };
    const subscriptions = [
      recogniser.addListener('result', ({ results }) => onHeard(results[0]?.transcript.trim() ?? '')),
      // After silence, `end` follows the error. Finishing early would let it cut off the next turn.
      recogniser.addListener(
        'error',
        ({ error }) => ENDS[error] !== 'done' && finish(ENDS[error] ?? 'failed'),
      ),
      recogniser.addListener('end', () => finish('done')),
    ];
    signal.addEventListener('abort', stop);
  });
  recogniser.start(OPTIONS);
  current = turn;
  return turn;
}
