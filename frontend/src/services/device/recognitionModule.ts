import { requireOptionalNativeModule } from 'expo';
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

// Expo Go lacks this module, and importing the package there would stop the whole app.
const recogniser = requireOptionalNativeModule<typeof ExpoSpeechRecognitionModule>('ExpoSpeechRecognition');

export const recognitionModule = {
  recogniser,
  mayListen: async () => (await recogniser?.requestPermissionsAsync())?.granted ?? false,
};
