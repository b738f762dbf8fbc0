import {
  createAnnouncement,
  deleteAnnouncement,
  fetchStaffAnnouncementPage,
  updateAnnouncement,
} from '../../api/announcements';
import { useSession } from '../../context/SessionContext';
import { updatePagedItem } from '../../offline/announcements/announcementQueries';
import { mergeIntoPages } from '../../offline/pagedQueries';
import { usePagedQuery } from '../usePagedQuery';

const STAFF_LIST_KEY = ['staffAnnouncements'];

export const useStaffAnnouncements = () => {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: STAFF_LIST_KEY,
    fetchPage: cursor => fetchStaffAnnouncementPage(api, cursor),
  });
};

export const useAnnouncementWrites = () => {
  const { api, queryClient } = useSession();

  const mergeIntoList = record => {
    queryClient.setQueryData(STAFF_LIST_KEY, data => data && mergeIntoPages(data, record));
    queryClient.invalidateQueries({ queryKey: STAFF_LIST_KEY });
  };

  return {
    addAnnouncement: async values => mergeIntoList(await createAnnouncement(api, values)),
    editAnnouncement: async (id, values) =>
      updatePagedItem(queryClient, STAFF_LIST_KEY, await updateAnnouncement(api, id, values)),
    removeAnnouncement: async id => {
      await deleteAnnouncement(api, id);
      mergeIntoList({ id, isDeleted: true });
    },
  };
};
