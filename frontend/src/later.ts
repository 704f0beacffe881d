// Everything that the Welcome screen does not need. It is one chunk, because Expo's web build
// puts whatever two chunks share into the first page.
export { LearnerApp } from './LearnerApp';
export { ResetPasswordScreen } from './screens/welcome/ResetPasswordScreen';
export { SignInScreen } from './screens/welcome/SignInScreen';
export { SignUpScreen } from './screens/welcome/SignUpScreen';
export { firebaseServer } from './services/firebase/server';
