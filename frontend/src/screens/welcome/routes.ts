import type { Routes } from '../../navigation/route';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type WelcomeParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: undefined;
};

export const welcomeRoutes: Routes<WelcomeParams> = {
  Welcome: { path: 'welcome', title: 'Welcome', component: WelcomeScreen },
  SignUp: { path: 'sign-up', title: 'Create your account', component: SignUpScreen },
  SignIn: { path: 'sign-in', title: 'Sign in', component: SignInScreen },
  ResetPassword: { path: 'reset-password', title: 'Reset your password', component: ResetPasswordScreen },
};
