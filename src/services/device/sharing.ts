import {copyFile, mkdir} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type {Sharing, ShelvedFile} from '../../types/device';
import {pathIn, removeIfPresent, sharedCopiesFolder} from './folders';

// The app that receives a file shows the name that the file has on disk.
const copyUnderOwnName = async ({name, path}: ShelvedFile) => {
  const copyPath = pathIn(sharedCopiesFolder, name);
  await mkdir(sharedCopiesFolder);
  await removeIfPresent(copyPath);
  await copyFile(path, copyPath);
  return copyPath;
};

const fileUrl = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

const share = async (files: ShelvedFile[]) => {
  const paths = await Promise.all(files.map(copyUnderOwnName));
  const urls = paths.map(fileUrl);
  // Given a list, Android offers only the apps that take several files.
  const content = urls.length === 1 ? {url: urls[0]} : {urls};
  await Share.open({...content, failOnCancel: false});
};

// iOS offers Print in its share sheet, Android in its PDF viewer.
const print = async (file: ShelvedFile) => {
  if (Platform.OS === 'ios') {
    await share([file]);
  } else {
    const path = await copyUnderOwnName(file);
    await BlobUtil.android.actionViewIntent(path, file.mimeType);
  }
};

export const sharing: Sharing = {share, print};
