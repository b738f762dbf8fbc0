import { fetchImage } from '../../api/images';

/** Files of one user's downloaded images. The content of a URL never changes, so none is refetched. */
export const createImageCache = ({ api, files, userId }) => {
  const directory = `users/${userId}/images`;
  const pendingUrisByName = new Map();
  let isCleared = false;

  const buildFileName = ({ url, size }) => `${directory}/${size}${url.replace(/\W/g, '-')}.jpg`;

  const findOrDownloadImage = async (name, { url, size, isDurable }) => {
    const fileStore = isDurable ? files.documents : files.cache;
    const cachedUri = await fileStore.findUri(name);
    if (cachedUri) {
      return cachedUri;
    }
    const content = await fetchImage(api, url, size);
    if (isDurable && !isCleared) {
      await fileStore.removePath(directory);
    }
    if (!isCleared) {
      await fileStore.writeFile(name, content);
    }
    return fileStore.findUri(name);
  };

  return {
    /**
     * Resolves to the local URI of `{url, size, isDurable}`. The operating system never evicts a
     * durable image; the next durable image replaces it. Concurrent callers share one download.
     */
    loadImage: image => {
      const name = buildFileName(image);
      if (!pendingUrisByName.has(name)) {
        pendingUrisByName.set(
          name,
          findOrDownloadImage(name, image).finally(() => pendingUrisByName.delete(name)),
        );
      }
      return pendingUrisByName.get(name);
    },
    /** Removes every size of an image that is not durable. */
    removeImage: url =>
      Promise.all(
        ['full', 'thumbnail'].map(size => files.cache.removePath(buildFileName({ url, size }))),
      ),
    /** Deletes every image that is not durable. Each downloads again on its next use. */
    evictImages: () => files.cache.removePath(directory),

    /** Also discards the downloads that finish later. */
    clearImages: () => {
      isCleared = true;
      return Promise.all([
        files.cache.removePath(directory),
        files.documents.removePath(directory),
      ]);
    },
  };
};
