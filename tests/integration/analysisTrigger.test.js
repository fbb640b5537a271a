import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { getCondition, getOutcomeAdvice } from '../../functions/shared/catalog';
import { createFunctions } from '../../functions/src/createFunctions';
import { buildPhotoEntry, buildScanDocument, buildTombstone } from '../support/documents';
import { createEmulatorAdmin } from '../support/emulatorAdmin';

// These tests deliver each event themselves, with a stub engine, so that they control the order.

jest.mock('firebase-functions/logger');

const DISEASED = {
  outcome: 'diseased',
  band: 'high',
  unclearReason: null,
  suggestedCrop: null,
  engineVersion: 'maize/stub',
  findings: [
    { rank: 1, conditionKey: 'leaf_blight', band: 'high' },
    { rank: 2, conditionKey: 'rust', band: 'low' },
  ],
  probabilities: { leaf_blight: 0.9, rust: 0.1 },
};
const PHOTOS = [Buffer.from('first photo'), Buffer.from('second photo')];
const syncedAt = Timestamp.fromMillis(1000);

const admin = createEmulatorAdmin({ projectId: 'demo-leafscout-analysis' });
const { firestore, photoRepository } = admin;
const diagnose = jest.fn();
const { analyseScan } = createFunctions({ photoRepository, engines: { diagnose } });
let userId, scanRef;

const readScan = () => admin.readDocument(scanRef.path);
const readFindings = () => admin.readCollection(`users/${userId}/findings`);
const deleteScan = () =>
  scanRef.set(buildTombstone({ id: scanRef.id, updatedAt: 1 }, { syncedAt }));

/** Runs `write` and resolves to the event that Firestore would deliver for it. */
async function captureEvent(write) {
  const before = await scanRef.get();
  await write();
  return { params: { userId, scanId: scanRef.id }, data: { before, after: await scanRef.get() } };
}

async function createScan(overrides) {
  const photos = [];
  for (const bytes of PHOTOS) {
    photos.push(buildPhotoEntry(await photoRepository.save(userId, scanRef.id, bytes)));
  }
  const values = { id: scanRef.id, analysisRequestId: 'first', photos, syncedAt, ...overrides };
  return captureEvent(() => scanRef.set(buildScanDocument(userId, values)));
}

function runDuringAnalysis(operation) {
  diagnose.mockImplementationOnce(async () => {
    await operation();
    return DISEASED;
  });
}

beforeEach(() => {
  userId = randomUUID();
  scanRef = firestore.doc(`users/${userId}/scans/${randomUUID()}`);
  diagnose.mockReset().mockResolvedValue(DISEASED);
});

afterAll(() => admin.close());

describe('a result', () => {
  test('comes from the crop, part and photos of the scan', async () => {
    await analyseScan.run(await createScan());
    expect(diagnose.mock.calls).toEqual([[{ crop: 'maize', part: 'leaf', photos: PHOTOS }]]);
  });

  test('sets done with the outcome', async () => {
    await analyseScan.run(await createScan());
    const expected = { outcome: 'diseased', band: 'high', engineVersion: 'maize/stub' };
    expect(await readScan()).toMatchObject({ status: 'done', ...expected });
  });

  test("has the catalog's English name and signs in each finding", async () => {
    await analyseScan.run(await createScan());
    const { name, signs } = getCondition('maize', 'rust', 'en');
    expect((await readScan()).findings[1]).toEqual({
      id: expect.any(String),
      scanId: scanRef.id,
      conditionKey: 'rust',
      conditionName: name,
      band: 'low',
      signs: signs.join('\n'),
      rank: 2,
    });
  });

  test('has the same findings in the findings collection', async () => {
    await analyseScan.run(await createScan());
    const findings = (await readFindings()).sort((first, second) => first.rank - second.rank);
    expect(findings).toMatchObject((await readScan()).findings);
  });

  test('has the guidance of the first finding', async () => {
    await analyseScan.run(await createScan());
    const { doNow } = getCondition('maize', 'leaf_blight', 'en');
    expect((await readScan()).guidance).toContain(doNow[0]);
  });

  test('has the reasons to get help under their heading', async () => {
    await analyseScan.run(await createScan());
    const { getHelp } = getCondition('maize', 'leaf_blight', 'en');
    expect((await readScan()).guidance).toContain(`When to get help:\n${getHelp[0]}`);
  });

  test.each([
    ['healthy', { outcome: 'healthy', findings: [] }],
    ['low_confidence', { outcome: 'unclear', unclearReason: 'low_confidence' }],
    ['crop_mismatch', { outcome: 'unclear', unclearReason: 'crop_mismatch', findings: [] }],
  ])('has the advice for %s as its guidance', async (kind, values) => {
    diagnose.mockResolvedValue({ ...DISEASED, ...values });
    await analyseScan.run(await createScan());
    expect((await readScan()).guidance.split('\n')).toEqual(getOutcomeAdvice(kind, 'en'));
  });

  test('advances syncedAt and leaves updatedAt', async () => {
    await analyseScan.run(await createScan({ updatedAt: 5 }));
    const scan = await readScan();
    expect(scan.syncedAt.toMillis()).toBeGreaterThan(syncedAt.toMillis());
    expect(scan.updatedAt).toBe(5);
  });
});

describe('a duplicate trigger', () => {
  test('does not run the engine for a done scan', async () => {
    const event = await createScan();
    await analyseScan.run(event);
    await analyseScan.run(event);
    expect(diagnose).toHaveBeenCalledTimes(1);
  });

  test('writes one set of findings when both analyses overlap', async () => {
    const event = await createScan();
    runDuringAnalysis(() => analyseScan.run(event));
    await analyseScan.run(event);
    expect(await readFindings()).toHaveLength(2);
  });
});

describe('a write during analysis', () => {
  test('that deletes the scan leaves only the tombstone', async () => {
    runDuringAnalysis(deleteScan);
    await analyseScan.run(await createScan());
    const keys = Object.keys(await readScan()).sort();
    expect(keys).toEqual(['deletedAt', 'id', 'syncedAt', 'updatedAt']);
    expect(await readFindings()).toEqual([]);
  });

  test('that erases the account leaves no document', async () => {
    runDuringAnalysis(() => scanRef.delete());
    await analyseScan.run(await createScan());
    expect(await admin.listDescendants(`users/${userId}`)).toEqual([]);
  });

  test('that saves the scan to a field is kept beside the result', async () => {
    runDuringAnalysis(() => scanRef.update({ fieldId: 'field-2' }));
    await analyseScan.run(await createScan());
    expect(await readScan()).toMatchObject({ status: 'done', fieldId: 'field-2' });
  });

  test('that marks the scan as failed is replaced by the result', async () => {
    runDuringAnalysis(() => scanRef.update({ status: 'failed', failureReason: 'timeout' }));
    await analyseScan.run(await createScan());
    expect(await readScan()).toMatchObject({ status: 'done', failureReason: null });
  });

  test('without a new analysisRequestId starts no analysis', async () => {
    await createScan();
    await analyseScan.run(await captureEvent(() => scanRef.update({ fieldId: 'field-2' })));
    expect(diagnose).not.toHaveBeenCalled();
  });
});

describe('an error', () => {
  test('is recorded with the request id, and leaves the status to the phone', async () => {
    diagnose.mockRejectedValue(new Error('Out of memory'));
    await analyseScan.run(await createScan());
    expect(await readScan()).toMatchObject({
      status: 'analysing',
      analysisError: { requestId: 'first', reason: 'analysis_error' },
    });
  });

  test('of a superseded request is not recorded', async () => {
    const event = await createScan();
    await scanRef.update({ analysisRequestId: 'second' });
    diagnose.mockRejectedValue(new Error('Out of memory'));
    await analyseScan.run(event);
    expect(await readScan()).not.toHaveProperty('analysisError');
  });

  test('is not recorded on a tombstone', async () => {
    const event = await createScan();
    await analyseScan.run(await captureEvent(deleteScan));
    await analyseScan.run(event);
    expect(await readScan()).not.toHaveProperty('analysisError');
  });

  test("is missing_photo for another user's remoteId", async () => {
    const remoteId = await photoRepository.save(randomUUID(), scanRef.id, PHOTOS[0]);
    await analyseScan.run(await createScan({ photos: [buildPhotoEntry(remoteId)] }));
    expect((await readScan()).analysisError.reason).toBe('missing_photo');
  });
});

describe('deleting a done scan', () => {
  beforeEach(async () => analyseScan.run(await createScan()));

  test('removes its photos', async () => {
    await analyseScan.run(await captureEvent(deleteScan));
    expect(await admin.listDescendants(`media/${userId}`)).toEqual([]);
  });

  test('removes its findings', async () => {
    await analyseScan.run(await captureEvent(deleteScan));
    expect(await readFindings()).toEqual([]);
  });

  test("keeps another scan's photos and findings", async () => {
    scanRef = scanRef.parent.doc(randomUUID());
    await analyseScan.run(await createScan());
    await analyseScan.run(await captureEvent(deleteScan));
    expect(await admin.readCollection(`media/${userId}/photos`)).toHaveLength(2);
    expect(await readFindings()).toHaveLength(2);
  });
});
