import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

export const recognitionModule = {
  recogniser: ExpoSpeechRecognitionModule,
  // A browser asks when listening starts, and reports a refusal as an error.
  mayListen: async () => true,
};
