import SignInScreen from '../screens/auth/SignInScreen';

export const AUTH_ROUTES = {
  SignIn: { component: SignInScreen },
};
