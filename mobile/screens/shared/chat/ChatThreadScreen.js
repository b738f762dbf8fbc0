import { useRef } from 'react';

import {
  EmptyState,
  InlineNotice,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
} from '../../../components';
import { useThreadReading } from '../../../src/hooks/chat/useThreadReading';
import { useTimeline } from '../../../src/hooks/chat/useTimeline';
import { getFirstName } from '../../../src/utils/text';
import MessageComposer from './MessageComposer';
import ThreadHeader from './ThreadHeader';
import Timeline from './Timeline';
import TimelineSkeleton from './TimelineSkeleton';

const EmptyThread = ({ thread, onCompose }) => (
  <ScrollContent>
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title="No messages yet"
      message={`Only you and ${getFirstName(thread.peer.name)} can read this chat.`}
      action={
        thread.isOpen && { label: 'Write a message', icon: 'create-outline', onPress: onCompose }
      }
    />
  </ScrollContent>
);

/** One conversation, for either role. Give it the thread's id as its `key`. */
const ChatThreadScreen = ({ thread, hasBackButton = false, headerAction }) => {
  const { historyQuery, timelineQuery } = useTimeline(thread);
  const composerRef = useRef(null);
  const listRef = useRef(null);
  useThreadReading(thread, timelineQuery.data);

  const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });
  const restoreText = text => composerRef.current.restoreText(text);

  return (
    <ScreenLayout
      header={<ThreadHeader thread={thread} hasBackButton={hasBackButton} action={headerAction} />}
      offlineMessage={thread.isOpen ? 'You’re offline. Messages will send later.' : undefined}
      footer={
        thread.isOpen ? (
          <MessageComposer ref={composerRef} thread={thread} onEnqueued={scrollToNewest} />
        ) : (
          <InlineNotice
            icon="lock-closed-outline"
            message="This chat has ended. Only you can still read it."
          />
        )
      }
    >
      <QueryBoundary query={timelineQuery} subject="messages" placeholder={<TimelineSkeleton />}>
        {messages =>
          messages.length === 0 ? (
            <EmptyThread thread={thread} onCompose={() => composerRef.current.focusInput()} />
          ) : (
            <Timeline
              ref={listRef}
              messages={messages}
              peer={thread.peer}
              historyQuery={historyQuery}
              onRestoreText={thread.isOpen ? restoreText : null}
            />
          )
        }
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default ChatThreadScreen;
