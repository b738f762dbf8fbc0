/** Every URI is a data URI, so it carries the file's content. */
const createFileStore = () => {
  const urisByName = new Map();
  const listNames = () => [...urisByName.keys()];
  const copyFile = async (sourceUri, name) => {
    urisByName.set(name, sourceUri);
  };

  return {
    listNames,
    copyFile,
    findUri: async name => urisByName.get(name) ?? null,
    writeFile: (name, content) =>
      copyFile(`data:image/jpeg;base64,${Buffer.from(content).toString('base64')}`, name),
    removePath: async path =>
      listNames()
        .filter(name => `${name}/`.startsWith(`${path}/`))
        .forEach(name => urisByName.delete(name)),
  };
};

export const createFakeFiles = () => ({
  cache: createFileStore(),
  documents: createFileStore(),
  createUploadPart: async uri => new Blob([Buffer.from(uri.split(',')[1], 'base64')]),
});
