/** react-native-fs in memory, refusing what its iOS side refuses. */
export const disk = {files: new Map(), folders: new Map(), isFull: false};

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/cache';

export const wipe = (folder = '') => {
  for (const entries of [disk.files, disk.folders]) {
    for (const path of entries.keys()) {
      if (path === folder || path.startsWith(`${folder}/`)) {
        entries.delete(path);
      }
    }
  }
};

export const textAt = path => disk.files.get(path)?.toString();

export const exists = async path =>
  disk.files.has(path) || disk.folders.has(path);

const mustExist = async path => {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
};

const put = async (path, bytes) => {
  await mustExist(path.slice(0, path.lastIndexOf('/')));
  if (disk.isFull) {
    disk.files.set(path, bytes.subarray(0, 1));
    throw new Error('ENOSPC');
  }
  disk.files.set(path, bytes);
};

export const mkdir = async (path, options = {}) => {
  disk.folders.set(path, options);
};

export const writeFile = (path, content, encoding) =>
  put(path, Buffer.from(content, encoding));

export const copyFile = async (from, to) => {
  await mustExist(from);
  if (await exists(to)) {
    throw new Error(`EEXIST: ${to}`);
  }
  await put(to, disk.files.get(from));
};

export const moveFile = async (from, to) => {
  await copyFile(from, to);
  disk.files.delete(from);
};

export const unlink = async path => {
  await mustExist(path);
  wipe(path);
};
