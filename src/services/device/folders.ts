import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Outside the cache, which the system empties when it needs room. */
export const shelfFolder = `${DocumentDirectoryPath}/shelf`;

/** Inside the cache, because Android shares files from nowhere else. */
export const sharedCopiesFolder = `${CachesDirectoryPath}/shared`;

// A slash or leading dot could leave the folder; the PDF view decodes a "%".
const unsafeName = /^$|^\.|[/%]/;

export const pathIn = (folder: string, name: string) => {
  if (unsafeName.test(name)) {
    throw new Error(`"${name}" cannot be used as a file name.`);
  }
  return `${folder}/${name}`;
};

export const removeIfPresent = async (path: string) => {
  if (await exists(path)) {
    await unlink(path);
  }
};
