import PasswordResetScreen from '../screens/auth/PasswordResetScreen';
import SetPasswordScreen from '../screens/auth/SetPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';

export const AUTH_ROUTES = {
  SignIn: { component: SignInScreen },
  PasswordReset: { component: PasswordResetScreen },
  SetPassword: { component: SetPasswordScreen, path: 'set-password' },
};
