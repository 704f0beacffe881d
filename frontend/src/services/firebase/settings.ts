import { DEFAULT_REGION } from '@stepwell/domain/core/region';

/** Reads the build's settings, and names each one that is missing. */
export function readSettings() {
  // Expo writes each value into the bundle only where it is spelt out in full like this.
  const required = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET: process.env.EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET,
    EXPO_PUBLIC_OPERATOR_NAME: process.env.EXPO_PUBLIC_OPERATOR_NAME,
    EXPO_PUBLIC_OPERATOR_EMAIL: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
  };
  return {
    missing: Object.entries(required).flatMap(([name, value]) => (value ? [] : [name])),
    firebase: {
      apiKey: required.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: required.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: required.EXPO_PUBLIC_FIREBASE_APP_ID,
      storageBucket: required.EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET,
    },
    operator: {
      name: required.EXPO_PUBLIC_OPERATOR_NAME ?? '',
      email: required.EXPO_PUBLIC_OPERATOR_EMAIL ?? '',
    },
    region: process.env.EXPO_PUBLIC_FUNCTIONS_REGION || DEFAULT_REGION,
    googleClientIds: {
      web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    },
  };
}
