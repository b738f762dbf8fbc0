import { useNavigation } from '@react-navigation/native';

import { ListRow, StatusBadge } from '../../../components';
import { describeLastActivity, getClientAlert } from '../../../src/domain/coaching/clients';
import UserPhoto from '../../shared/images/UserPhoto';
import RecordCountBadge from '../../shared/workouts/RecordCountBadge';

const ClientRow = ({ client }) => {
  const navigation = useNavigation();
  const alert = getClientAlert(client);
  const recordBadge = client.recentPersonalBestCount > 0 && (
    <RecordCountBadge count={client.recentPersonalBestCount} />
  );

  return (
    <ListRow
      leading={<UserPhoto user={client} />}
      title={client.name}
      subtitle={describeLastActivity(client)}
      trailing={alert ? <StatusBadge {...alert} /> : recordBadge}
      onPress={() => navigation.navigate('Client', { memberId: client.id })}
    />
  );
};

export default ClientRow;
