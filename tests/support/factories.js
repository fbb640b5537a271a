import { randomUUID } from 'node:crypto';

const CREATED_AT = Date.UTC(2027, 0, 4, 9, 30);
const USER_ID = 'user-1';

function buildRecord(values) {
  return { id: randomUUID(), updatedAt: CREATED_AT, deletedAt: null, ...values };
}

export function buildFarm(overrides) {
  return buildRecord({
    userId: USER_ID,
    name: 'Hilltop farm',
    region: null,
    unit: 'ha',
    centroidLat: null,
    centroidLng: null,
    createdAt: CREATED_AT,
    ...overrides,
  });
}

export function buildField(overrides) {
  const ring = [
    [-1.36, 7.38],
    [-1.3591, 7.38],
    [-1.3591, 7.3809],
    [-1.36, 7.3809],
    [-1.36, 7.38],
  ];
  return buildRecord({
    farmId: 'farm-1',
    name: 'North maize',
    crop: 'maize',
    boundary: { type: 'Polygon', coordinates: [ring] },
    areaM2: 9890,
    plantedOn: null,
    createdAt: CREATED_AT,
    ...overrides,
  });
}

export function buildScan(overrides) {
  const photoId = randomUUID();
  return buildRecord({
    userId: USER_ID,
    fieldId: null,
    crop: 'maize',
    part: 'leaf',
    capturedAt: CREATED_AT,
    lat: null,
    lng: null,
    status: 'queued',
    failureReason: null,
    photos: [
      { id: photoId, localUri: `${photoId}.jpg`, remoteId: null, width: 1600, height: 1600 },
    ],
    analysisRequestId: null,
    outcome: null,
    band: null,
    unclearReason: null,
    suggestedCrop: null,
    findings: [],
    guidance: null,
    engineVersion: null,
    ...overrides,
  });
}

export function buildFinding(overrides) {
  return {
    id: randomUUID(),
    scanId: 'scan-1',
    conditionKey: 'leaf_blight',
    conditionName: 'Leaf blight',
    band: 'high',
    signs: 'Long, cigar-shaped grey or tan patches',
    rank: 1,
    ...overrides,
  };
}

export function buildDoneScan(overrides) {
  const id = overrides?.id ?? randomUUID();
  return buildScan({
    id,
    status: 'done',
    analysisRequestId: randomUUID(),
    outcome: 'diseased',
    band: 'high',
    findings: [buildFinding({ scanId: id })],
    guidance: 'Check 20 plants across the field.',
    engineVersion: 'maize/test',
    ...overrides,
  });
}

export function buildNote(overrides) {
  return buildRecord({
    fieldId: 'field-1',
    scanId: null,
    text: 'Count plants with patches',
    dueOn: null,
    status: 'open',
    lat: null,
    lng: null,
    createdAt: CREATED_AT,
    ...overrides,
  });
}
