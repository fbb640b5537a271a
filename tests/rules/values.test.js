import { doc, setDoc } from 'firebase/firestore';
import { CROPS, getPartsForCrop, PARTS } from '../../functions/shared/crops';
import * as limits from '../../functions/shared/limits';
import { FAILURE_KINDS } from '../../src/utils/failures';
import {
  buildFarmDocument,
  buildFieldDocument,
  buildNoteDocument,
  buildScanDocument,
} from '../support/documents';
import { expectAllowed, expectDenied, OWNER_ID, setUpRulesEnvironment } from './rulesEnvironment';

// The limits come from the modules that the app validates with, so that a difference between
// them and firestore.rules fails here.

const clients = setUpRulesEnvironment();

const BUILDERS = {
  farms: buildFarmDocument,
  fields: buildFieldDocument,
  notes: buildNoteDocument,
  scans: buildScanDocument,
};

function writeRecord(collectionId, overrides) {
  const record = BUILDERS[collectionId](OWNER_ID, overrides);
  return setDoc(doc(clients.owner, 'users', OWNER_ID, collectionId, record.id), record);
}

describe.each([
  ['farms', 'name', limits.MAX_NAME_LENGTH],
  ['farms', 'region', limits.MAX_REGION_LENGTH],
  ['fields', 'name', limits.MAX_NAME_LENGTH],
  ['notes', 'text', limits.MAX_NOTE_LENGTH],
])('%s.%s', (collectionId, key, maxLength) => {
  test(`allows ${maxLength} non-ASCII characters`, () =>
    expectAllowed(writeRecord(collectionId, { [key]: 'ɛ'.repeat(maxLength) })));

  test(`denies ${maxLength + 1} characters`, () =>
    expectDenied(writeRecord(collectionId, { [key]: 'a'.repeat(maxLength + 1) })));
});

test.each([
  ['farms', { region: 'Bono East', unit: 'acre', centroidLat: -90, centroidLng: 180 }],
  ['fields', { areaM2: limits.MIN_FIELD_AREA_M2, plantedOn: '2026-10-03' }],
  ['fields', { areaM2: limits.MAX_FIELD_AREA_M2 }],
  ['notes', { scanId: 'scan-1', dueOn: '2027-01-31', lat: 7.38, lng: -1.36 }],
  ['scans', { fieldId: 'field-1', lat: 0, lng: 0 }],
])('allows %s with %j', (collectionId, values) => expectAllowed(writeRecord(collectionId, values)));

test.each([
  ['farms', { name: '' }],
  ['farms', { unit: 'km2' }],
  ['farms', { userId: 'other-user' }],
  ['farms', { centroidLat: 91, centroidLng: 0 }],
  ['farms', { centroidLat: 7, centroidLng: null }],
  ['fields', { crop: 'rice' }],
  ['fields', { areaM2: limits.MIN_FIELD_AREA_M2 - 0.1 }],
  ['fields', { areaM2: limits.MAX_FIELD_AREA_M2 + 1 }],
  ['fields', { plantedOn: '3 October' }],
  ['notes', { text: '' }],
  ['notes', { fieldId: null }],
  ['notes', { status: 'archived' }],
  ['notes', { lat: 0, lng: 181 }],
  ['scans', { crop: 'rice' }],
  ['scans', { userId: 'other-user' }],
])('denies %s with %j', (collectionId, values) => expectDenied(writeRecord(collectionId, values)));

test('allows a boundary with the most points at full precision', () => {
  const point = [-0.0000012345678901234567, -0.0000012345678901234567];
  const ring = Array(limits.MAX_BOUNDARY_POINTS + 1).fill(point);
  const boundary = JSON.stringify({ type: 'Polygon', coordinates: [ring] });
  return expectAllowed(writeRecord('fields', { boundary }));
});

test('denies an oversize boundary', () =>
  expectDenied(writeRecord('fields', { boundary: '0'.repeat(120_001) })));

test.each(['farms', 'fields', 'notes'])(
  'denies a change to createdAt in %s',
  async (collectionId) => {
    await writeRecord(collectionId, { id: 'record-1', createdAt: 1, updatedAt: 1 });
    await expectDenied(writeRecord(collectionId, { id: 'record-1', createdAt: 2, updatedAt: 2 }));
  },
);

describe.each(CROPS)('a %s scan', (crop) => {
  const offeredParts = getPartsForCrop(crop);

  test.each(PARTS)('is allowed with part %s only if the app offers it', (part) => {
    const expectOutcome = offeredParts.includes(part) ? expectAllowed : expectDenied;
    return expectOutcome(writeRecord('scans', { crop, part }));
  });
});

test.each(FAILURE_KINDS)('allows a scan to fail with %s', async (failureReason) => {
  const scan = buildScanDocument(OWNER_ID);
  await writeRecord('scans', scan);
  await expectAllowed(writeRecord('scans', { ...scan, status: 'failed', failureReason }));
});
