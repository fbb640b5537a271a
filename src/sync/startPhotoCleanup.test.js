import {
  advanceTime,
  createFakeBackend,
  installFakeTimers,
  MINUTE_MS,
} from '../../tests/support/fakeBackend';

let phone;

installFakeTimers();

beforeEach(async () => {
  phone = await createFakeBackend().startPhone();
});

async function addScans(scanCount) {
  const scans = [];
  for (let index = 0; index < scanCount; index += 1) {
    scans.push(await phone.addScan());
    await advanceTime(1);
  }
  return scans;
}

async function listFilesAfterCleanup() {
  await advanceTime(5 * MINUTE_MS);
  return phone.photoFiles.list();
}

test('keeps full photos for the newest 200 scans, and a thumbnail for older ones', async () => {
  const [oldestScan, ...newerScans] = await addScans(201);
  const fileNames = await listFilesAfterCleanup();

  const [oldestPhoto] = oldestScan.photos;
  expect(phone.getScan(oldestScan.id).photos[0].localUri).toBeNull();
  expect(fileNames).not.toContain(oldestPhoto.localUri);
  expect(fileNames).toContain(`${oldestPhoto.id}.thumbnail.jpg`);
  expect(fileNames).toEqual(
    expect.arrayContaining(newerScans.map((scan) => scan.photos[0].localUri)),
  );
});

test('keeps the photos of every unfinished scan', async () => {
  await phone.setIsOnline(false);
  const [oldestScan] = await addScans(201);

  expect(await listFilesAfterCleanup()).toContain(oldestScan.photos[0].localUri);
});

test('removes files that no scan or draft refers to', async () => {
  phone.addPhoto();

  expect(await listFilesAfterCleanup()).toEqual([]);
});

test('keeps the files of a scan whose stored value is unreadable', async () => {
  const { id } = await phone.addScan();
  await phone.stop();
  await phone.storage.setItem(`users/user-1/v1/scans/${id}`, '{');
  const { storage, photoFiles } = phone;

  phone = await createFakeBackend().startPhone({ storage, photoFiles });

  expect(await listFilesAfterCleanup()).toHaveLength(2);
});

test('keeps the files of the capture draft', async () => {
  await phone.actions.saveDraft('capture', { scanId: 'scan-1', photos: [phone.addPhoto()] });

  expect(await listFilesAfterCleanup()).toHaveLength(2);
});

test('keeps a photo that is listed before its capture reaches the draft', async () => {
  const photo = phone.addPhoto();
  await advanceTime(1.5 * MINUTE_MS);
  await phone.actions.saveDraft('capture', { scanId: 'scan-1', photos: [photo] });

  expect(await listFilesAfterCleanup()).toHaveLength(2);
});
