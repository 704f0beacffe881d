import { Platform } from 'react-native';
import type { Services } from '../services';
import { askApple } from './apple';
import { googleSignIn } from './google';

export interface GoogleClientIds {
  web?: string;
  ios?: string;
  android?: string;
}

/** The App Store allows Google's sign-in only beside one that can hide the email address, so iOS has both or neither. */
export function signInProviders(googleClientIds: GoogleClientIds): Services['askProvider'] {
  const clientId = Platform.select(googleClientIds);
  if (!clientId) return {};
  return { Google: googleSignIn(clientId), ...(Platform.OS === 'ios' && { Apple: askApple }) };
}
