import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The React Native build has this function, but the package's published types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
