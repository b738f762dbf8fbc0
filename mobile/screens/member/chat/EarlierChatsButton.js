import { useState } from 'react';

import { BottomSheet, IconButton, ScrollContent } from '../../../components';
import EarlierThreadList from './EarlierThreadList';

const EarlierChatsButton = ({ threads, onSelect }) => {
  const [isOpen, setIsOpen] = useState(false);
  const hasUnreadMessages = threads.some(thread => thread.unreadCount > 0);
  const selectThread = thread => {
    setIsOpen(false);
    onSelect(thread);
  };

  return (
    <>
      <IconButton
        icon={hasUnreadMessages ? 'mail-unread' : 'archive-outline'}
        color="primary"
        label={hasUnreadMessages ? 'Earlier chats, with unread messages' : 'Earlier chats'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Earlier chats" onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <EarlierThreadList threads={threads} onSelect={selectThread} />
          </ScrollContent>
        </BottomSheet>
      )}
    </>
  );
};

export default EarlierChatsButton;
