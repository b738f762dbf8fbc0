import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchAnnouncement, fetchAnnouncementPage } from '../../api/announcements';
import { NOTIFICATION_DUE_EVENT } from '../../api/notifications';
import { useSession } from '../../context/SessionContext';
import { ANNOUNCEMENT_LIST_KEY } from '../../offline/announcements/announcementQueries';
import { ANNOUNCEMENT_READ_WRITE } from '../../offline/announcements/announcementReadWrite';
import { UNCACHED_OPTIONS } from '../../offline/queryPersistence';
import { combineQueries } from '../combineQueries';
import { usePagedQuery } from '../usePagedQuery';
import { useQueuedWrites } from '../useQueuedWrites';

const URL_PREFIX = 'topset://announcements/';

/** The published announcements, newest first. One with a queued read counts as read. */
export const useAnnouncements = () => {
  const { api, socket } = useSession();
  const queuedIds = useQueuedWrites(ANNOUNCEMENT_READ_WRITE).map(entry => entry.recordId);
  const query = usePagedQuery({
    queryKey: ANNOUNCEMENT_LIST_KEY,
    fetchPage: cursor => fetchAnnouncementPage(api, cursor),
  });
  const { refetch } = query;

  useEffect(
    () =>
      socket.subscribe(NOTIFICATION_DUE_EVENT, ({ url }) => {
        if (url.startsWith(URL_PREFIX)) {
          // Every mounted instance of this hook gets the event; they share one request.
          refetch({ cancelRefetch: false });
        }
      }),
    [socket, refetch],
  );

  return {
    ...query,
    data: query.data?.map(item => (queuedIds.includes(item.id) ? { ...item, isRead: true } : item)),
  };
};

/** One announcement, or null if it was withdrawn. Until it loads, and offline, the list's copy. */
export const useAnnouncement = announcementId => {
  const { api } = useSession();
  const listedAnnouncement = useAnnouncements().data?.find(item => item.id === announcementId);
  const query = useQuery({
    queryKey: ['announcement', announcementId],
    queryFn: () => fetchAnnouncement(api, announcementId),
    ...UNCACHED_OPTIONS,
  });
  const isWithdrawn = query.error?.status === 404;
  return combineQueries([query], isWithdrawn ? null : (query.data ?? listedAnnouncement));
};

/** Marks the displayed announcement as read and removes its notification. */
export const useMarkAnnouncementRead = ({ id, isRead }) => {
  const { notificationManager, writeQueue } = useSession();

  useEffect(() => {
    if (!isRead) {
      writeQueue.enqueueWrite({ type: ANNOUNCEMENT_READ_WRITE, recordId: id, payload: { id } });
      notificationManager.cancelNotifications(URL_PREFIX + id);
    }
  }, [id, isRead, notificationManager, writeQueue]);
};
