import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Column, InlineNotice, NextPageStatus, StatusBadge } from '../../../components';
import { formatMessageDay } from '../../../src/domain/chat/formatting';
import { getMessageImage, getMessageKey } from '../../../src/domain/chat/messages';
import { useToday } from '../../../src/hooks/useToday';
import { spacing } from '../../../src/theme';
import { formatDateTime, toDateKey } from '../../../src/utils/dates';
import { getErrorMessage } from '../../../src/utils/errorMessages';
import ImageViewer from '../images/ImageViewer';
import RejectedMessage from './RejectedMessage';
import TimelineBubble from './TimelineBubble';

const HistoryStatus = ({ query }) => {
  if (query.hasNextPage) {
    // The spinner replaces "Show more" during a refetch too, which that button would cancel.
    return <NextPageStatus query={{ ...query, isFetchingNextPage: query.isFetching }} />;
  }
  return query.error && !query.data ? (
    <InlineNotice
      icon="cloud-offline-outline"
      title="Couldn’t load earlier messages"
      message={getErrorMessage(query.error)}
      actions={[{ label: 'Retry', onPress: query.refetch }]}
    />
  ) : null;
};

/** `messages` is newest first. The list is inverted, so offset 0 is the bottom of the screen. */
const Timeline = ({ ref, messages, peer, historyQuery, onRestoreText }) => {
  const today = useToday();
  const [viewedKey, setViewedKey] = useState(null);
  const viewedMessage = messages.find(message => getMessageKey(message) === viewedKey);
  const getSenderName = ({ senderId }) => (senderId === peer.id ? peer.name : 'You');

  const loadOlderMessages = () => {
    // Fetching a page would cancel a refetch in progress, which may be loading missed messages.
    if (historyQuery.hasNextPage && !historyQuery.isFetching && !historyQuery.isError) {
      historyQuery.fetchNextPage();
    }
  };

  const renderRow = ({ item: message, index }) => {
    const previousMessage = messages[index + 1];
    const isFirstOfDay =
      !previousMessage || toDateKey(previousMessage.sentAt) !== toDateKey(message.sentAt);
    return (
      <View style={previousMessage?.senderId === message.senderId ? styles.groupedRow : styles.row}>
        {isFirstOfDay && (
          <Column align="center" style={styles.day}>
            <StatusBadge label={formatMessageDay(message.sentAt, today)} />
          </Column>
        )}
        {message.status === 'failed' ? (
          <RejectedMessage message={message} onRestoreText={onRestoreText} />
        ) : (
          <TimelineBubble
            message={message}
            senderName={getSenderName(message)}
            isOutgoing={message.senderId !== peer.id}
            onOpenImage={() => setViewedKey(getMessageKey(message))}
          />
        )}
      </View>
    );
  };

  return (
    <>
      <FlatList
        ref={ref}
        inverted
        data={messages}
        keyExtractor={getMessageKey}
        renderItem={renderRow}
        initialNumToRender={15}
        onEndReached={loadOlderMessages}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 120 }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={<HistoryStatus query={historyQuery} />}
        contentContainerStyle={styles.content}
      />
      {viewedMessage && (
        <ImageViewer
          image={getMessageImage(viewedMessage, 'full')}
          title={getSenderName(viewedMessage)}
          subtitle={formatDateTime(viewedMessage.sentAt)}
          onClose={() => setViewedKey(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { paddingTop: spacing.sm },
  groupedRow: { paddingTop: spacing.xs },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

export default Timeline;
