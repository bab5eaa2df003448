import {fileShelf} from '../../src/services/device/fileShelf';
import {CachesDirectoryPath, disk, textAt, wipe} from './mocks/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystem'));

const slip = 'IN-2027-0001.pdf';
const save = (name, text) => fileShelf.save(name, Buffer.from(text));
const read = async name => textAt(await fileShelf.find(name));

const saveOnFullDisk = async (name, text) => {
  disk.isFull = true;
  await expect(save(name, text)).rejects.toThrow('ENOSPC');
  disk.isFull = false;
};

beforeEach(() => wipe());

test('stores every byte as it was given', async () => {
  const bytes = Uint8Array.from({length: 256}, (_, index) => index);

  const path = await fileShelf.save(slip, bytes);

  expect([...disk.files.get(path)]).toEqual([...bytes]);
});

test('keeps a file when the system empties the cache', async () => {
  await save(slip, 'issued');

  wipe(CachesDirectoryPath);

  expect(await read(slip)).toBe('issued');
});

test('keeps its folder out of iCloud backups', async () => {
  await save(slip, 'issued');

  expect([...disk.folders.values()]).toEqual([
    {NSURLIsExcludedFromBackupKey: true},
  ]);
});

test('replaces a file of the same name', async () => {
  await save(slip, 'issued');
  await save(slip, 'void');

  expect(await read(slip)).toBe('void');
});

test('never finds a file that was only partly written', async () => {
  await saveOnFullDisk(slip, 'issued');

  expect(await fileShelf.find(slip)).toBeNull();
});

test('keeps the earlier file when its replacement cannot be written', async () => {
  await save(slip, 'first');
  await saveOnFullDisk(slip, 'second');

  expect(await read(slip)).toBe('first');
});

test('keeps two files apart when they are saved at once', async () => {
  await Promise.all([save('DL.pdf', 'slip'), save('DS.pdf', 'sheet')]);

  expect([await read('DL.pdf'), await read('DS.pdf')]).toEqual([
    'slip',
    'sheet',
  ]);
});

test('removes a file', async () => {
  await save(slip, 'issued');

  await fileShelf.remove(slip);

  expect(await fileShelf.find(slip)).toBeNull();
});

test('does nothing when asked to remove a file that is not there', async () => {
  await expect(fileShelf.remove(slip)).resolves.toBeUndefined();
});

test('clears a file whose save was still under way', async () => {
  await Promise.all([save(slip, 'issued'), fileShelf.clear()]);

  expect(disk.files.size).toBe(0);
});

test.each(['', '..', '../outbox', 'a/b.pdf', '100%.pdf'])(
  'refuses the name "%s"',
  async name => {
    await expect(save(name, 'issued')).rejects.toThrow('as a file name');
  },
);
