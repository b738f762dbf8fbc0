import { deleteAvatar, updateProfile, uploadAvatar } from '../../api/profile';
import { useSession } from '../../context/SessionContext';
import { CURRENT_USER_KEY } from '../../offline/queryKeys';

export const useProfileWrites = () => {
  const { adapters, api, queryClient } = useSession();

  const storeProfile = async profile => {
    // A refetch that started before the write would restore the earlier values.
    await queryClient.cancelQueries({ queryKey: CURRENT_USER_KEY });
    queryClient.setQueryData(CURRENT_USER_KEY, profile);
  };

  return {
    saveProfile: changes => updateProfile(api, changes).then(storeProfile),
    saveAvatar: async uri =>
      uploadAvatar(api, await adapters.files.createUploadPart(uri)).then(storeProfile),
    removeAvatar: () => deleteAvatar(api).then(storeProfile),
  };
};
