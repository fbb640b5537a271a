const { createHash, randomBytes } = require('node:crypto');
const { FieldValue, GrpcStatus } = require('firebase-admin/firestore');
const { MAX_PHOTOS_PER_DAY, MAX_PHOTOS_PER_SCAN } = require('../../shared/limits');
const { forEachDocument } = require('../documents');
const { RequestError } = require('../RequestError');
const { formatRemoteId, getRemoteIdOwner } = require('./remoteId');

// Below Firestore's limit of 1 MiB (1,048,576 bytes) per document.
const CHUNK_BYTES = 1_000_000;

function getUtcDate() {
  return new Date().toISOString().slice(0, 10);
}

function splitIntoChunks(bytes) {
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);
  return Array.from({ length: chunkCount }, (_, index) => ({
    chunkCount,
    bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  }));
}

function createMissingPhotoError(remoteId) {
  return new RequestError('missing_photo', `Photo not found: remoteId=${remoteId}`);
}

/**
 * Stores photos in server-only Firestore documents:
 *
 *   media/{userId}                                   { uploadCounts: { [UTC date]: count } }
 *   media/{userId}/photos/{remoteId}                 { scanId, digest, secret, chunkCount, unconfirmedSince }
 *   media/{userId}/photos/{remoteId}/chunks/{index}  { chunkCount, bytes }
 *
 * Every method resolves a `remoteId` under the given `userId` only.
 */
function createPhotoRepository(firestore) {
  const getMediaRef = (userId) => firestore.collection('media').doc(userId);
  const getPhotoRef = (userId, remoteId) => getMediaRef(userId).collection('photos').doc(remoteId);
  const getChunkRef = (photoRef, index) => photoRef.collection('chunks').doc(String(index));

  function getScanPhotoRefs(userId, scanId) {
    return Array.from({ length: MAX_PHOTOS_PER_SCAN }, (_, photoIndex) =>
      getPhotoRef(userId, formatRemoteId(userId, scanId, photoIndex)),
    );
  }

  function createPhoto({ photoRef, media, scanId, digest, chunks }) {
    const earlierDates = Object.keys(media.get('uploadCounts') ?? {});
    const uploadCounts = {
      ...Object.fromEntries(earlierDates.map((date) => [date, FieldValue.delete()])),
      [getUtcDate()]: FieldValue.increment(1),
    };
    return firestore
      .batch()
      .create(photoRef, {
        scanId,
        digest,
        chunkCount: chunks.length,
        secret: randomBytes(32),
        unconfirmedSince: Date.now(),
      })
      .set(getChunkRef(photoRef, 0), chunks[0])
      .set(media.ref, { uploadCounts }, { merge: true })
      .commit();
  }

  // One commit per chunk keeps each request below gRPC's default limit of 4 MiB. The update fails
  // for a photo that was removed meanwhile, so no chunk outlives its photo.
  async function writeRemainingChunks(photoRef, chunks) {
    for (let index = 1; index < chunks.length; index += 1) {
      await firestore
        .batch()
        .update(photoRef, { chunkCount: chunks.length })
        .set(getChunkRef(photoRef, index), chunks[index])
        .commit();
    }
  }

  /**
   * Resolves to the photo document for `digest`, which it creates with the first chunk if needed.
   * It uses no transaction, so that one user's concurrent uploads do not wait for each other's
   * locks; the daily count can therefore exceed its limit by the uploads in progress.
   */
  async function findOrCreatePhoto(upload) {
    const { userId, scanId, digest } = upload;
    const [media, ...photos] = await firestore.getAll(
      getMediaRef(userId),
      ...getScanPhotoRefs(userId, scanId),
    );

    const storedPhoto = photos.find((photo) => photo.get('digest') === digest);
    if (storedPhoto) return storedPhoto.ref;

    const photoRef = photos.find((photo) => !photo.exists)?.ref;
    if (!photoRef) {
      const message = `Scan already has ${MAX_PHOTOS_PER_SCAN} photos: scanId=${scanId}`;
      throw new RequestError('invalid_image', message);
    }
    if (media.get('uploadCounts')?.[getUtcDate()] >= MAX_PHOTOS_PER_DAY) {
      throw new RequestError('daily_limit', `Limit of ${MAX_PHOTOS_PER_DAY} photos a day reached`);
    }

    try {
      await createPhoto({ ...upload, photoRef, media });
      return photoRef;
    } catch (error) {
      // A concurrent upload took this photo index.
      if (error.code === GrpcStatus.ALREADY_EXISTS) return findOrCreatePhoto(upload);
      throw error;
    }
  }

  /** Stores `bytes` and resolves to the `remoteId`. One scan stores the same bytes once. */
  async function save(userId, scanId, bytes) {
    const digest = createHash('sha256').update(bytes).digest('hex');
    const chunks = splitIntoChunks(bytes);
    const photoRef = await findOrCreatePhoto({ userId, scanId, digest, chunks });
    await writeRemainingChunks(photoRef, chunks);
    return photoRef.id;
  }

  async function read(userId, remoteId) {
    if (getRemoteIdOwner(remoteId) !== userId) throw createMissingPhotoError(remoteId);
    // Results are in id order, which is numeric order for the at most 6 chunks of a photo.
    const chunks = await getPhotoRef(userId, remoteId).collection('chunks').get();
    if (chunks.size !== chunks.docs[0]?.get('chunkCount')) throw createMissingPhotoError(remoteId);
    return Buffer.concat(chunks.docs.map((chunk) => chunk.get('bytes')));
  }

  async function getSecret(userId, remoteId) {
    const photo = await getPhotoRef(userId, remoteId).get();
    if (!photo.exists) throw createMissingPhotoError(remoteId);
    return photo.get('secret');
  }

  async function deletePhotos(photos) {
    const batch = firestore.batch();
    for (const photo of photos.filter(({ exists }) => exists)) {
      batch.delete(photo.ref);
      for (let index = 0; index < photo.get('chunkCount'); index += 1) {
        batch.delete(getChunkRef(photo.ref, index));
      }
    }
    await batch.commit();
  }

  /**
   * Removes the photos stored before `cutoff` for which `hasScan(userId, scanId)` resolves to
   * false. The others are marked as confirmed, so that each photo is examined once.
   */
  function removeOrphans(cutoff, hasScan) {
    const query = firestore.collectionGroup('photos').where('unconfirmedSince', '<', cutoff);
    return forEachDocument(query, async (photo) => {
      if (await hasScan(getRemoteIdOwner(photo.id), photo.get('scanId'))) {
        await photo.ref.update({ unconfirmedSince: FieldValue.delete() });
      } else {
        await deletePhotos([photo]);
      }
    });
  }

  return {
    save,
    read,
    readAll: (userId, remoteIds) => Promise.all(remoteIds.map((id) => read(userId, id))),
    getSecret,
    remove: async (userId, remoteId) => deletePhotos([await getPhotoRef(userId, remoteId).get()]),
    removeForScan: async (userId, scanId) =>
      deletePhotos(await firestore.getAll(...getScanPhotoRefs(userId, scanId))),
    removeForUser: (userId) => firestore.recursiveDelete(getMediaRef(userId)),
    removeOrphans,
  };
}

module.exports = { createPhotoRepository };
