import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const CSV = { name: 'notes.csv', text: '\ufeffé' };
const SIGNED_URL = 'https://media.invalid/photo?signature=1';

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

afterEach(() => jest.restoreAllMocks());

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await sharing.shareText('Leaf blight');
  expect(share).toHaveBeenCalledWith({ message: 'Leaf blight' });
});

test('shares a CSV under its name and type', async () => {
  await sharing.shareCsv(CSV);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/notes\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('writes a CSV as UTF-8 with its BOM', async () => {
  await sharing.shareCsv(CSV);
  expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test('keeps a shared file intact for its receiver after the next share', async () => {
  await sharing.shareCsv({ ...CSV, text: 'first' });
  const firstFile = getSharedFile();
  await sharing.shareCsv({ ...CSV, text: 'second' });
  expect(await firstFile.text()).toBe('first');
});

test('clearExports deletes the shared files', async () => {
  await sharing.shareCsv(CSV);
  await sharing.clearExports();
  expect(getSharedFile().exists).toBe(false);
});

test('reports a failed write as storage_full', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await expect(sharing.shareCsv(CSV)).rejects.toMatchObject({ kind: 'storage_full' });
});

test('shares a local photo without copying it', async () => {
  const photo = new File(Paths.document, 'photo.jpg');
  photo.write('jpeg');
  await sharing.sharePhoto(photo.uri);
  expect(shareAsync).toHaveBeenLastCalledWith(photo.uri, {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
  });
});

test('reports an absent local photo as missing_photo', async () => {
  const { uri } = new File(Paths.document, 'absent.jpg');
  await expect(sharing.sharePhoto(uri)).rejects.toMatchObject({ kind: 'missing_photo' });
});

test('downloads a stored photo before sharing it', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file) => {
    file.write(`bytes of ${url}`);
    return file;
  });
  await sharing.sharePhoto(SIGNED_URL);
  expect(await getSharedFile().text()).toBe(`bytes of ${SIGNED_URL}`);
});

test('reports a failed download as no_connection', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('UnableToDownload'));
  await expect(sharing.sharePhoto(SIGNED_URL)).rejects.toMatchObject({ kind: 'no_connection' });
});
