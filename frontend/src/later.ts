// Everything that signing in does not need. It is one chunk, because Expo's web build
// puts whatever two chunks share into the first page.
export { LearnerApp } from './LearnerApp';
export { firebaseServer } from './services/firebase/server';
