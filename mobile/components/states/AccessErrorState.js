import { StackActions, useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '../../src/hooks/useCurrentUser';
import EmptyState from './EmptyState';

const AccessErrorState = () => {
  const navigation = useNavigation();
  // A coach's only route to a 403 is a member who is not their client.
  const content =
    useCurrentUser().role === 'coach'
      ? {
          message: 'This member isn’t one of your clients. Club staff can assign them to you.',
          action: {
            label: 'Back to clients',
            onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Clients' })),
          },
        }
      : {
          message: 'This isn’t available to your account. Club staff can help if that seems wrong.',
          action: navigation.canGoBack() && { label: 'Go back', onPress: navigation.goBack },
        };

  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="danger"
      title="You don’t have access"
      {...content}
    />
  );
};

export default AccessErrorState;
