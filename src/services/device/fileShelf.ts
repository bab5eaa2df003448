import {exists, mkdir, moveFile, writeFile} from '@dr.pogodin/react-native-fs';
import {Buffer} from 'buffer';
import type {FileShelf} from '../../types/device';
import {
  pathIn,
  removeIfPresent,
  sharedCopiesFolder,
  shelfFolder,
} from './folders';

const unfinishedPath = `${shelfFolder}/.unfinished`;

const save = async (name: string, bytes: Uint8Array) => {
  const path = pathIn(shelfFolder, name);
  const base64 = Buffer.from(bytes).toString('base64');
  await mkdir(shelfFolder, {NSURLIsExcludedFromBackupKey: true});
  await writeFile(unfinishedPath, base64, 'base64');
  // iOS refuses to move a file over another.
  await removeIfPresent(path);
  await moveFile(unfinishedPath, path);
  return path;
};

const find = async (name: string) => {
  const path = pathIn(shelfFolder, name);
  return (await exists(path)) ? path : null;
};

const remove = (name: string) => removeIfPresent(pathIn(shelfFolder, name));

const clear = async () => {
  await removeIfPresent(shelfFolder);
  await removeIfPresent(sharedCopiesFolder);
};

let lastJob: Promise<unknown> = Promise.resolve();

// A save takes several steps, and no other job may run between them.
const inTurn = <Result>(job: () => Promise<Result>) => {
  const result = lastJob.then(job, job);
  lastJob = result;
  return result;
};

export const fileShelf: FileShelf = {
  save: (name, bytes) => inTurn(() => save(name, bytes)),
  find: name => inTurn(() => find(name)),
  remove: name => inTurn(() => remove(name)),
  clear: () => inTurn(clear),
};
