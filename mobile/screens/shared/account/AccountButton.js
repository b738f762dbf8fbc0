import { useNavigation } from '@react-navigation/native';

import { PressableArea } from '../../../components';
import { useCurrentUser } from '../../../src/hooks/useCurrentUser';
import { sizes } from '../../../src/theme';
import UserPhoto from '../images/UserPhoto';

const AccountButton = () => {
  const navigation = useNavigation();
  return (
    <PressableArea label="Profile" onPress={() => navigation.navigate('Account')}>
      <UserPhoto user={useCurrentUser()} size={sizes.touchTarget} />
    </PressableArea>
  );
};

export default AccountButton;
