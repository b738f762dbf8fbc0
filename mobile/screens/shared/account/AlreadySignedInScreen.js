import { AppHeader, EmptyState, ScreenLayout, ScrollContent } from '../../../components';
import { useSignOutAction } from '../../../src/hooks/account/useSignOutAction';
import { useCurrentUser } from '../../../src/hooks/useCurrentUser';

/** Opened by an invitation or password reset link while a user is signed in. */
const AlreadySignedInScreen = () => {
  const { email } = useCurrentUser();
  const signOutAction = useSignOutAction();
  return (
    <ScreenLayout header={<AppHeader title="Set a password" />}>
      <ScrollContent>
        <EmptyState
          icon="key-outline"
          title="You’re already signed in"
          message={`This phone is signed in as ${email}. To set a password, sign out and open the link again.`}
          action={{ label: 'Sign out', onPress: signOutAction.run }}
        />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default AlreadySignedInScreen;
