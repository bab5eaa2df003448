import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {fileShelf} from '../../src/services/device/fileShelf';
import {sharing} from '../../src/services/device/sharing';
import {disk, textAt, wipe} from './mocks/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystem'));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-blob-util', () => ({
  android: {actionViewIntent: jest.fn()},
}));

const shelved = async (name = 'DL-2027-0001.pdf', text = 'issued') => ({
  name,
  path: await fileShelf.save(`kept-${name}`, Buffer.from(text)),
  mimeType: 'application/pdf',
});

const lastSheet = () => Share.open.mock.lastCall[0];
const textBehind = url => textAt(decodeURIComponent(new URL(url).pathname));

const cancelSheet = async ({failOnCancel = true}) => {
  if (failOnCancel) {
    throw new Error('User did not share');
  }
};

beforeEach(() => {
  wipe();
  jest.clearAllMocks();
});

test('shares a file from the cache, under its own name', async () => {
  await sharing.share([await shelved('DL-2027-0001.pdf')]);

  expect(lastSheet().url).toBe('file:///cache/shared/DL-2027-0001.pdf');
});

test('shares a slip and its data sheet in one sheet', async () => {
  const slip = await shelved('DL-2027-0001.pdf', 'slip');
  const dataSheet = await shelved('DS-2027-0001.pdf', 'data sheet');

  await sharing.share([slip, dataSheet]);

  expect(lastSheet().urls.map(textBehind)).toEqual(['slip', 'data sheet']);
});

test('shares a file whose name means something in a URL', async () => {
  await sharing.share([await shelved('Łąka #2?.csv', 'log')]);

  expect(textBehind(lastSheet().url)).toBe('log');
});

test('shares the new content of a file that was shared before', async () => {
  await sharing.share([await shelved('DL-2027-0001.pdf', 'issued')]);
  await sharing.share([await shelved('DL-2027-0001.pdf', 'void')]);

  expect(textBehind(lastSheet().url)).toBe('void');
});

test('does not count cancelling as an error', async () => {
  Share.open.mockImplementationOnce(cancelSheet);

  await expect(sharing.share([await shelved()])).resolves.toBeUndefined();
});

test('leaves no shared copy behind once the shelf is cleared', async () => {
  await sharing.share([await shelved()]);

  await fileShelf.clear();

  expect(disk.files.size).toBe(0);
});

test('prints through the share sheet on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await sharing.print(await shelved('DL-2027-0001.pdf', 'slip'));

  expect(textBehind(lastSheet().url)).toBe('slip');
});

test('prints through the PDF viewer on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await sharing.print(await shelved('DL-2027-0001.pdf'));

  expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith(
    '/cache/shared/DL-2027-0001.pdf',
    'application/pdf',
  );
});
