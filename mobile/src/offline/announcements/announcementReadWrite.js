import { markAnnouncementRead } from '../../api/announcements';
import { refetchAfterWrite } from '../cacheUpdates';
import { ANNOUNCEMENT_LIST_KEY, updatePagedItem } from './announcementQueries';

export const ANNOUNCEMENT_READ_WRITE = 'announcementRead';

export const sendAnnouncementReadWrite = async ({ id }, { api, queryClient }) => {
  try {
    await markAnnouncementRead(api, id);
  } catch (error) {
    // A withdrawn announcement has no read state, so the entry must not remain as a failed write.
    if (error.status !== 404) {
      throw error;
    }
  }
  await refetchAfterWrite(queryClient, [ANNOUNCEMENT_LIST_KEY], () =>
    updatePagedItem(queryClient, ANNOUNCEMENT_LIST_KEY, { id, isRead: true }),
  );
};
