import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { InlineNotice } from '../../../components';
import { needsReconnection } from '../../../src/domain/devices';
import { spacing } from '../../../src/theme';
import { useLinkNames } from './useLinkNames';

const ExpiredLinkNotice = () => {
  const navigation = useNavigation();
  const expiredNames = useLinkNames(needsReconnection);

  return expiredNames.length > 0 ? (
    <View style={styles.container}>
      <InlineNotice
        tone="danger"
        icon="time-outline"
        message={`${expiredNames.join(' and ')} stopped syncing.`}
        actions={[{ label: 'Reconnect', onPress: () => navigation.navigate('Connections') }]}
      />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default ExpiredLinkNotice;
