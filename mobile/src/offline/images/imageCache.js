import { fetchImage } from '../../api/images';

/** Files of one user's downloaded images. The content of a URL never changes, so none is refetched. */
export const createImageCache = ({ api, files, userId }) => {
  const directory = `users/${userId}/images`;
  const pendingUrisByName = new Map();
  let isCleared = false;

  const findOrDownloadImage = async (name, { url, size, isDurable }) => {
    const fileStore = isDurable ? files.documents : files.cache;
    const cachedUri = await fileStore.findUri(name);
    if (cachedUri) {
      return cachedUri;
    }
    const content = await fetchImage(api, url, size);
    if (!isCleared) {
      await fileStore.writeFile(name, content);
    }
    return fileStore.findUri(name);
  };

  return {
    /**
     * Resolves to the local URI of `{url, size, isDurable}`. The operating system never evicts a
     * durable image. Concurrent callers share one download.
     */
    loadImage: image => {
      const name = `${directory}/${image.size}${image.url.replace(/\W/g, '-')}.jpg`;
      if (!pendingUrisByName.has(name)) {
        pendingUrisByName.set(
          name,
          findOrDownloadImage(name, image).finally(() => pendingUrisByName.delete(name)),
        );
      }
      return pendingUrisByName.get(name);
    },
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
