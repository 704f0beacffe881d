import { speak, stop } from 'expo-speech';
import type { Speech } from '../services';

export const speech: Speech = {
  say: (sentence, style) =>
    new Promise((resolve, reject) => {
      const finish = () => resolve();
      speak(sentence, { ...style, language: 'en-GB', onDone: finish, onStopped: finish, onError: reject });
    }),
  stop: () => void stop(),
};
