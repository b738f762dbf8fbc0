import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../src/theme';
import NextPageStatus from '../states/NextPageStatus';
import CardSegment from './CardSegment';
import { useScrollProps } from './useScrollProps';

/**
 * A virtualized list. Rows share one card unless `isGrouped` is false, for items that are cards
 * themselves. `query` enables pull to refresh and, for a paged query, loads further pages.
 */
const RecordList = ({
  items,
  renderItem,
  getKey = item => item.id,
  query,
  isGrouped = true,
  header,
  footer,
  emptyState,
}) => {
  const scrollProps = useScrollProps(query?.refetch);

  const loadNextPage = () => {
    if (query?.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  };

  const renderListItem = ({ item, index }) =>
    isGrouped ? (
      <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item, index)}
      </CardSegment>
    ) : (
      <View style={index > 0 && styles.spacedItem}>{renderItem(item, index)}</View>
    );

  return (
    <FlatList
      {...scrollProps}
      data={items}
      keyExtractor={item => String(getKey(item))}
      renderItem={renderListItem}
      onEndReached={loadNextPage}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <>
          {query?.hasNextPage && <NextPageStatus query={query} />}
          {footer && <View style={styles.spacedItem}>{footer}</View>}
        </>
      }
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.md, marginBottom: spacing.md },
  spacedItem: { gap: spacing.md, marginTop: spacing.md },
});

export default RecordList;
