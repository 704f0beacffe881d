// Everything that signing in does not need. It is one chunk, because Expo's web build
// puts whatever two chunks share into the first page.
export { LearnerApp } from './LearnerApp';
export { HelpScreen } from './screens/settings/HelpScreen';
export { PrivacyScreen } from './screens/settings/PrivacyScreen';
export { firebaseServer } from './services/firebase/server';
