import { speak, stop } from 'expo-speech';
import type { Speech } from '../narrator';

/** An iPhone's silent switch mutes the app's own audio session, so the system is asked for one for speech. */
const VOICE = { language: 'en-GB', useApplicationAudioSession: false };

export const speech: Speech = {
  say: (sentence, style) =>
    new Promise((resolve, reject) => {
      const finish = () => resolve();
      speak(sentence, { ...VOICE, ...style, onDone: finish, onStopped: finish, onError: reject });
    }),
  stop: () => void stop(),
};
