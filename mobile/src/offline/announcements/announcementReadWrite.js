import { markAnnouncementRead } from '../../api/announcements';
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
  // Replaces a fetch in progress, whose response may predate the write.
  await queryClient.cancelQueries({ queryKey: ANNOUNCEMENT_LIST_KEY });
  updatePagedItem(queryClient, ANNOUNCEMENT_LIST_KEY, { id, isRead: true });
  queryClient.invalidateQueries({ queryKey: ANNOUNCEMENT_LIST_KEY });
};
