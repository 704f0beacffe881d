import { loadedLater } from '../../navigation/loadedLater';
import { route, type Routes } from '../../navigation/route';
import { WelcomeScreen } from './WelcomeScreen';

export type WelcomeParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: undefined;
};

export const welcomeRoutes: Routes<WelcomeParams> = {
  Welcome: route('welcome', 'Welcome', WelcomeScreen),
  SignUp: route(
    'sign-up',
    'Create your account',
    loadedLater((later) => later.SignUpScreen),
  ),
  SignIn: route(
    'sign-in',
    'Sign in',
    loadedLater((later) => later.SignInScreen),
  ),
  ResetPassword: route(
    'reset-password',
    'Reset your password',
    loadedLater((later) => later.ResetPasswordScreen),
  ),
};
