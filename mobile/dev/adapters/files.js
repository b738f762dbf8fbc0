const fetchBlob = async uri => (await fetch(uri)).blob();

/** Cache Storage stands in for a directory, because it holds binary data across reloads. */
const createFileStore = cacheName => {
  const writeFile = async (name, content) =>
    (await caches.open(cacheName)).put(`/${name}`, new Response(content));

  return {
    writeFile,
    copyFile: async (sourceUri, name) => writeFile(name, await fetchBlob(sourceUri)),
    findUri: async name => {
      const response = await caches.match(`/${name}`, { cacheName });
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    removePath: async name => {
      const cache = await caches.open(cacheName);
      const requests = (await cache.keys()).filter(({ url }) =>
        `${new URL(url).pathname}/`.startsWith(`/${name}/`),
      );
      await Promise.all(requests.map(request => cache.delete(request)));
    },
  };
};

export const files = {
  cache: createFileStore('cache'),
  documents: createFileStore('documents'),
  createUploadPart: fetchBlob,
};
