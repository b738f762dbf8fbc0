import { useNavigation } from '@react-navigation/native';

import EmptyState from './EmptyState';

const AccessErrorState = ({
  message = 'This isn’t available to your account. Club staff can help if that seems wrong.',
  actionLabel = 'Go back',
}) => {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="danger"
      title="You don’t have access"
      message={message}
      action={navigation.canGoBack() && { label: actionLabel, onPress: navigation.goBack }}
    />
  );
};

export default AccessErrorState;
