import {
  createAnnouncement,
  deleteAnnouncement,
  fetchStaffAnnouncementPage,
  updateAnnouncement,
} from '../../api/announcements';
import { useSession } from '../../context/SessionContext';
import { updatePagedItem } from '../../offline/announcements/announcementQueries';
import { refetchAfterWrite } from '../../offline/cacheUpdates';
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

  const mergeIntoList = record =>
    refetchAfterWrite(queryClient, [STAFF_LIST_KEY], () =>
      queryClient.setQueryData(STAFF_LIST_KEY, data => data && mergeIntoPages(data, record)),
    );

  return {
    addAnnouncement: async values => mergeIntoList(await createAnnouncement(api, values)),
    editAnnouncement: async (id, values) =>
      updatePagedItem(queryClient, STAFF_LIST_KEY, await updateAnnouncement(api, id, values)),
    removeAnnouncement: async id => {
      await deleteAnnouncement(api, id);
      await mergeIntoList({ id, isDeleted: true });
    },
  };
};
