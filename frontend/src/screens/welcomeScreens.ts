import { loadedLater } from '../navigation/loadedLater';
import type { Screens, WelcomeParams } from '../navigation/params';
import { ResetPasswordScreen } from './welcome/ResetPasswordScreen';
import { SignInScreen } from './welcome/SignInScreen';
import { SignUpScreen } from './welcome/SignUpScreen';
import { WelcomeScreen } from './welcome/WelcomeScreen';

export const WELCOME_SCREENS: Screens<WelcomeParams> = {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  SignIn: SignInScreen,
  ResetPassword: ResetPasswordScreen,
  Privacy: loadedLater((later) => later.PrivacyScreen),
  Help: loadedLater((later) => later.HelpScreen),
};
