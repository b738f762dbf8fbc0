import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import { encodeBase64 } from '../utils/base64';

/** Each `name` is relative to `rootPath`, which on iOS changes with every app update. */
const createFileStore = rootPath => {
  const getPath = name => `${rootPath}/${name}`;

  /** Writes under a temporary name first, so that an interrupted write leaves no partial `name`. */
  const createFile = async (name, writeContent) => {
    const path = getPath(name);
    await mkdir(path.slice(0, path.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
    await writeContent(`${path}.partial`);
    await moveFile(`${path}.partial`, path);
  };

  return {
    /** Resolves to null when the file does not exist. */
    findUri: async name => ((await exists(getPath(name))) ? `file://${getPath(name)}` : null),
    /** @param {ArrayBuffer} content */
    writeFile: (name, content) =>
      createFile(name, path => writeFile(path, encodeBase64(content), 'base64')),
    copyFile: (sourceUri, name) => createFile(name, path => copyFile(sourceUri, path)),
    /** Removes a file, or a directory with its content, if it exists. */
    removePath: async name => {
      if (await exists(getPath(name))) {
        await unlink(getPath(name));
      }
    },
  };
};

export const files = {
  /** The operating system can empty this store when space is low. */
  cache: createFileStore(CachesDirectoryPath),
  documents: createFileStore(DocumentDirectoryPath),
  /** Resolves to the `FormData` value for the image at `uri`. */
  createUploadPart: async uri => ({ uri, name: 'image.jpg', type: 'image/jpeg' }),
};
