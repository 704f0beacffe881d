import { loadedLater } from '../navigation/loadedLater';
import type { Screens, WelcomeParams } from '../navigation/params';
import { WelcomeScreen } from './welcome/WelcomeScreen';

export const WELCOME_SCREENS: Screens<WelcomeParams> = {
  Welcome: WelcomeScreen,
  SignUp: loadedLater((later) => later.SignUpScreen),
  SignIn: loadedLater((later) => later.SignInScreen),
  ResetPassword: loadedLater((later) => later.ResetPasswordScreen),
};
