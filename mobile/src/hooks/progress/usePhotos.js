import { deletePhoto, fetchPhotoPage, updatePhoto, uploadPhoto } from '../../api/photos';
import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { mergeIntoPages } from '../../offline/pagedQueries';
import { buildProgressKey, updateProgressCache } from '../../offline/progress/progressQueries';
import { usePagedQuery } from '../usePagedQuery';

const buildPhotosKey = memberId => buildProgressKey(memberId, 'photos');

export const usePhotos = memberId => {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: buildPhotosKey(memberId),
    fetchPage: cursor => fetchPhotoPage(api, { memberId, cursor }),
  });
};

export const usePhotoWrites = () => {
  const { files } = useAdapters();
  const session = useSession();
  const { api, imageCache, userId } = session;

  const mergeIntoList = photo =>
    updateProgressCache(session, buildPhotosKey(userId), data => mergeIntoPages(data, photo));

  return {
    addPhoto: async ({ uri, ...details }) =>
      mergeIntoList(await uploadPhoto(api, await files.createUploadPart(uri), details)),
    editPhoto: async (id, details) => mergeIntoList(await updatePhoto(api, id, details)),
    removePhoto: async ({ id, url }) => {
      await deletePhoto(api, id);
      await mergeIntoList({ id, isDeleted: true });
      await imageCache.removeImage(url);
    },
  };
};
