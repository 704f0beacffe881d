import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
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

/** Listens until the speaker pauses or `signal` stops it. `onHeard` gets the whole phrase so far, each time it changes. */
export async function listen(onHeard: (phrase: string) => void, signal: AbortSignal): Promise<ListeningEnd> {
  const recogniser = recognitionModule.recogniser;
  if (!recogniser?.isRecognitionAvailable()) return 'unavailable';
  if (!(await recognitionModule.mayListen())) return 'denied';
  if (signal.aborted) return 'done';

  return new Promise((resolve) => {
    const stop = () => recogniser.stop();
    const finish = (end: ListeningEnd) => {
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', stop);
      resolve(end);
    };
    const subscriptions = [
      recogniser.addListener('result', ({ results }) => onHeard(results[0]?.transcript.trim() ?? '')),
      recogniser.addListener('error', ({ error }) => finish(ENDS[error] ?? 'failed')),
      recogniser.addListener('end', () => finish('done')),
    ];
    signal.addEventListener('abort', stop);
    recogniser.start({ lang: 'en-GB', interimResults: true });
  });
}
