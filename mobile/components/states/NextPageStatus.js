import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, useAppTheme } from '../../src/theme';
import { getErrorMessage } from '../../src/utils/errorMessages';
import Column from '../layout/Column';
import LinkButton from '../primitives/LinkButton';
import InlineNotice from './InlineNotice';

const NextPageStatus = ({ query }) => {
  const { colors } = useAppTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading more"
        color={colors.primary}
        style={styles.status}
      />
    );
  }
  return (
    <Column style={styles.status}>
      {query.isFetchNextPageError ? (
        <InlineNotice
          icon="cloud-offline-outline"
          title="Couldn’t load more"
          message={getErrorMessage(query.error)}
          actions={[{ label: 'Retry', onPress: query.fetchNextPage }]}
        />
      ) : (
        <LinkButton label="Show more" onPress={query.fetchNextPage} />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  status: { marginTop: spacing.md },
});

export default NextPageStatus;
