import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { buildPhotoEntry, buildScanDocument, buildTombstone } from '../support/documents';
import { buildFinding } from '../support/factories';
import {
  expectAllowed,
  expectDenied,
  OTHER_USER_ID,
  OWNER_ID,
  setUpRulesEnvironment,
} from './rulesEnvironment';

const clients = setUpRulesEnvironment();

const scan = buildScanDocument(OWNER_ID);
const scanPath = `users/${OWNER_ID}/scans/${scan.id}`;
const otherUsersPhoto = buildPhotoEntry(`${OTHER_USER_ID}:scan-1:0`);

const FAILED = { status: 'failed', failureReason: 'timeout' };
const NEW_REQUEST = { status: 'analysing', failureReason: null, analysisRequestId: 'request-2' };
const FIELD_EDIT = { fieldId: 'field-2', updatedAt: scan.updatedAt + 1 };
const SERVER_ONLY_VALUES = [
  { status: 'done' },
  { outcome: 'healthy' },
  { band: 'high' },
  { unclearReason: 'low_confidence' },
  { suggestedCrop: 'maize' },
  { findings: [buildFinding({ id: 'finding-1' })] },
  { guidance: 'Spray today' },
  { engineVersion: 'forged' },
  { analysisError: { requestId: 'request-1', reason: 'analysis_error' } },
].map((values) => [Object.keys(values)[0], values]);

function buildPhotos(photoCount) {
  return Array.from({ length: photoCount }, (_, index) =>
    buildPhotoEntry(`${OWNER_ID}:${scan.id}:${index}`),
  );
}

function createScan(overrides) {
  return setDoc(doc(clients.owner, scanPath), { ...scan, ...overrides });
}

function mergeIntoScan(changes, client = clients.owner) {
  return updateDoc(doc(client, scanPath), { ...changes, syncedAt: serverTimestamp() });
}

describe('creating a scan', () => {
  test.each([1, 2, 3])('allows %i photos', (photoCount) =>
    expectAllowed(createScan({ photos: buildPhotos(photoCount) })),
  );

  test.each([0, 4])('denies %i photos', (photoCount) =>
    expectDenied(createScan({ photos: buildPhotos(photoCount) })),
  );

  test.each([0, 1, 2])("denies another user's remoteId at index %i", (photoIndex) =>
    expectDenied(createScan({ photos: buildPhotos(3).with(photoIndex, otherUsersPhoto) })),
  );

  test.each([{ localUri: 'photo.jpg' }, { remoteId: null }, { width: 1601 }])(
    'denies a photo with %j',
    (values) => expectDenied(createScan({ photos: [{ ...scan.photos[0], ...values }] })),
  );

  test.each(SERVER_ONLY_VALUES)('denies a forged %s', (key, values) =>
    expectDenied(createScan(values)),
  );

  test.each(['queued', 'uploading'])('denies the device-only status %s', (status) =>
    expectDenied(createScan({ status })),
  );
});

describe('a scan in analysis', () => {
  beforeEach(() => createScan());

  test('can fail', () => expectAllowed(mergeIntoScan(FAILED)));

  test('cannot fail with an unknown reason', () =>
    expectDenied(mergeIntoScan({ ...FAILED, failureReason: 'free text' })));

  test('accepts a new request with three re-uploaded photos', () =>
    expectAllowed(mergeIntoScan({ ...NEW_REQUEST, photos: buildPhotos(3) })));

  test("denies a new request with another user's remoteId", () =>
    expectDenied(mergeIntoScan({ ...NEW_REQUEST, photos: [otherUsersPhoto] })));

  test.each(['otherUser', 'signedOut'])('denies a status change by %s', (clientName) =>
    expectDenied(mergeIntoScan(FAILED, clients[clientName])),
  );

  test.each(SERVER_ONLY_VALUES)('denies a forged %s', (key, values) =>
    expectDenied(mergeIntoScan(values)),
  );

  test.each([{ crop: 'tomato' }, { part: 'fruit' }, { capturedAt: 1 }, { lat: 1, lng: 1 }])(
    'denies a change to %j',
    (values) => expectDenied(mergeIntoScan({ ...FIELD_EDIT, ...values })),
  );

  test('denies a late duplicate of its creation after a field edit', async () => {
    await mergeIntoScan(FIELD_EDIT);
    await expectDenied(createScan());
  });
});

describe('a scan with an analysis error', () => {
  const analysisError = { requestId: scan.analysisRequestId, reason: 'analysis_error' };
  beforeEach(() => clients.seed(scanPath, { ...scan, analysisError }));

  test('accepts a new request', () => expectAllowed(mergeIntoScan(NEW_REQUEST)));

  test('denies a late duplicate of its creation', () => expectDenied(createScan()));
});

describe('a failed scan', () => {
  beforeEach(() => clients.seed(scanPath, { ...scan, ...FAILED }));

  test('accepts a new request', () => expectAllowed(mergeIntoScan(NEW_REQUEST)));

  test('denies a late duplicate of its creation', () => expectDenied(createScan()));
});

describe('a done scan', () => {
  beforeEach(() => clients.seed(scanPath, { ...scan, status: 'done', outcome: 'diseased' }));

  test('accepts a field edit', () => expectAllowed(mergeIntoScan(FIELD_EDIT)));

  test('denies a field edit that also changes the outcome', () =>
    expectDenied(mergeIntoScan({ ...FIELD_EDIT, outcome: 'healthy' })));

  test('cannot fail', () => expectDenied(mergeIntoScan(FAILED)));

  test('denies a new request', () => expectDenied(mergeIntoScan(NEW_REQUEST)));

  test('denies a late duplicate of its creation', () => expectDenied(createScan()));

  test('accepts a tombstone', () =>
    expectAllowed(setDoc(doc(clients.owner, scanPath), buildTombstone(scan))));
});

describe('a deleted scan', () => {
  beforeEach(() => clients.seed(scanPath, buildTombstone(scan)));

  test('denies a new request', () =>
    expectDenied(mergeIntoScan({ ...NEW_REQUEST, photos: scan.photos })));

  test('denies a field edit', () =>
    expectDenied(mergeIntoScan({ ...FIELD_EDIT, updatedAt: scan.updatedAt + 1000 })));
});
