import { useNavigation } from '@react-navigation/native';

import { IconTile, ListRow, RowGroup, StatusBadge } from '../../../components';
import { canSync, needsReconnection } from '../../../src/domain/devices';
import { useLinkNames } from './useLinkNames';

const ConnectionsRow = () => {
  const navigation = useNavigation();
  const connectedNames = useLinkNames(canSync);
  const hasExpiredLink = useLinkNames(needsReconnection).length > 0;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="watch" />}
        title="Connections"
        subtitle={connectedNames.join(', ') || 'Sync from your watch or scale'}
        trailing={hasExpiredLink && <StatusBadge tone="danger" label="Reconnect" />}
        onPress={() => navigation.navigate('Connections')}
      />
    </RowGroup>
  );
};

export default ConnectionsRow;
