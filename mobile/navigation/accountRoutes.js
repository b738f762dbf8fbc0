import AccountFormScreen from '../screens/shared/account/AccountFormScreen';
import AccountScreen from '../screens/shared/account/AccountScreen';
import AlreadySignedInScreen from '../screens/shared/account/AlreadySignedInScreen';

/** The routes that every role has. */
export const ACCOUNT_ROUTES = {
  Account: { component: AccountScreen, path: 'account' },
  AccountForm: { component: AccountFormScreen },
  AlreadySignedIn: { component: AlreadySignedInScreen, path: 'set-password' },
};
