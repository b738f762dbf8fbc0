import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../context/SessionContext';
import { UNCACHED_OPTIONS } from '../../offline/queryPersistence';

/**
 * @typedef {{url: string, size?: 'full' | 'thumbnail', isDurable?: boolean} |
 *   {queuedRecordId: string} | {uri: string}} ImageReference
 * An image on the server, of a queued write, or from the picker.
 */

const resolveUri = ({ imageCache, queuedImages }, image) => {
  if (image.url) {
    return imageCache.loadImage({ size: 'full', ...image });
  }
  return image.uri ?? queuedImages.findUri(image.queuedRecordId);
};

/**
 * A query for the URI of a local copy of `image`.
 * @param {ImageReference | null} image
 */
export const useImageUri = image => {
  const session = useSession();
  return useQuery({
    queryKey: ['image', image],
    queryFn: () => resolveUri(session, image),
    enabled: image !== null,
    staleTime: Infinity,
    ...UNCACHED_OPTIONS,
  });
};

/** Undefined until loaded. The signed-in user's avatar is durable, because the offline pass shows it. */
export const useAvatarUri = ({ id, avatarUrl }) => {
  const { userId } = useSession();
  return useImageUri(
    avatarUrl ? { url: avatarUrl, size: 'thumbnail', isDurable: id === userId } : null,
  ).data;
};
