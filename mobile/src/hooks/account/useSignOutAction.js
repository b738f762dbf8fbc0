import { useStore } from 'zustand';

import { useAuth } from '../../context/AuthContext';
import { useSession } from '../../context/SessionContext';
import { ANNOUNCEMENT_READ_WRITE } from '../../offline/announcements/announcementReadWrite';
import { MESSAGE_READ_WRITE } from '../../offline/chat/chatWrites';
import { useAsyncAction } from '../useAsyncAction';

const READ_STATE_WRITES = [ANNOUNCEMENT_READ_WRITE, MESSAGE_READ_WRITE];

const CONFIRMATION = {
  title: 'Sign out?',
  message: 'You’ll need your password and a connection to sign in again.',
  confirmLabel: 'Sign out',
  isDestructive: true,
};

const buildQueueWarning = queuedCount => ({
  title: queuedCount === 1 ? '1 change hasn’t synced' : `${queuedCount} changes haven’t synced`,
  message:
    'Unsynced changes are only on this phone. They won’t reach the club until you sign in here again.',
  confirmLabel: 'Sign out anyway',
  isDestructive: true,
});

export const useSignOutAction = () => {
  const { signOut } = useAuth();
  const { writeQueue } = useSession();
  const queuedCount = useStore(
    writeQueue.store,
    state => state.entries.filter(entry => !READ_STATE_WRITES.includes(entry.type)).length,
  );
  return useAsyncAction({
    action: signOut,
    confirmation: queuedCount > 0 ? buildQueueWarning(queuedCount) : CONFIRMATION,
    failureTitle: 'Couldn’t sign out',
  });
};
