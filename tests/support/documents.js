import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { buildFarm, buildField, buildNote, buildScan } from './factories';

// Each builder returns what a phone of `userId` writes to Firestore.

export function buildFarmDocument(userId, overrides) {
  return { ...buildFarm({ userId }), syncedAt: serverTimestamp(), ...overrides };
}

export function buildFieldDocument(userId, overrides) {
  const field = buildField();
  const boundary = JSON.stringify(field.boundary);
  return { ...field, boundary, syncedAt: serverTimestamp(), ...overrides };
}

export function buildNoteDocument(userId, overrides) {
  return { ...buildNote(), syncedAt: serverTimestamp(), ...overrides };
}

export function buildPhotoEntry(remoteId, overrides) {
  return { id: randomUUID(), remoteId, width: 1600, height: 1200, ...overrides };
}

export function buildScanDocument(userId, overrides) {
  const {
    outcome,
    band,
    unclearReason,
    suggestedCrop,
    findings,
    guidance,
    engineVersion,
    ...scan
  } = buildScan({ userId, status: 'analysing', analysisRequestId: randomUUID() });
  const photos = [buildPhotoEntry(`${userId}:${scan.id}:0`)];
  return { ...scan, photos, syncedAt: serverTimestamp(), ...overrides };
}

export function buildTombstone({ id, updatedAt }, overrides) {
  const deletedAt = updatedAt + 1;
  return { id, updatedAt: deletedAt, deletedAt, syncedAt: serverTimestamp(), ...overrides };
}
