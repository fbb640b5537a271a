const { SIGNED_URL_LIFETIME_MS } = require('../../shared/limits');
const { getAccountDeletionsRef, getScanRef, isId, isTombstone } = require('../documents');
const { RequestError } = require('../RequestError');
const { getRemoteIdOwner } = require('./remoteId');
const { createSignature, isSignatureValid } = require('./signature');
const { validatePhoto } = require('./validatePhoto');

const HTTP_STATUS_BY_CODE = {
  invalid_request: 400,
  unauthenticated: 401,
  permission_denied: 403,
  missing_photo: 404,
  invalid_image: 422,
  daily_limit: 429,
};

/** Rejects unless `request` carries a valid ID token of `userId`. */
async function authoriseRequest(auth, request, userId) {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const { uid } = await auth.verifyIdToken(idToken).catch((cause) => {
    throw new RequestError('unauthenticated', 'ID token is missing or invalid', { cause });
  });
  if (uid !== userId) {
    throw new RequestError('permission_denied', `ID token is not the owner's: uid=${uid}`);
  }
}

function parsePhotoQuery({ remoteId }) {
  const userId = getRemoteIdOwner(remoteId);
  if (!userId) throw new RequestError('invalid_request', 'remoteId is missing or malformed');
  return { userId, remoteId };
}

async function isScanOrAccountDeleted(firestore, userId, scanId) {
  const [scan, accountDeletion] = await firestore.getAll(
    getScanRef(firestore, userId, scanId),
    getAccountDeletionsRef(firestore).doc(userId),
  );
  return isTombstone(scan.data()) || accountDeletion.exists;
}

/** `PUT ?userId&scanId` with a JPEG body. Responds with `{ remoteId }`. */
async function uploadPhoto({ auth, firestore, photoRepository }, request, response) {
  const { userId, scanId } = request.query;
  if (!isId(userId) || !isId(scanId)) {
    throw new RequestError('invalid_request', 'userId or scanId is missing or malformed');
  }
  await authoriseRequest(auth, request, userId);
  const bytes = request.rawBody ?? Buffer.alloc(0);
  await validatePhoto(bytes);
  const remoteId = await photoRepository.save(userId, scanId, bytes);

  // Checked after saving: a deletion either is visible here or finds the photo itself.
  if (await isScanOrAccountDeleted(firestore, userId, scanId)) {
    await photoRepository.remove(userId, remoteId);
    throw new RequestError('permission_denied', `Scan or account is deleted: scanId=${scanId}`);
  }
  response.json({ remoteId });
}

/** `POST ?remoteId`. Responds with `{ remoteId, expiresAt, signature }`, the download's query. */
async function signDownload({ auth, photoRepository }, request, response) {
  const { userId, remoteId } = parsePhotoQuery(request.query);
  await authoriseRequest(auth, request, userId);
  const secret = await photoRepository.getSecret(userId, remoteId);
  const expiresAt = Date.now() + SIGNED_URL_LIFETIME_MS;
  const signature = createSignature({ secret, remoteId, expiresAt });
  response.json({ remoteId, expiresAt, signature });
}

/** `GET ?remoteId&expiresAt&signature`. Responds with the JPEG. */
async function downloadPhoto({ photoRepository }, request, response) {
  const { userId, remoteId } = parsePhotoQuery(request.query);
  const { expiresAt, signature } = request.query;
  const secret = await photoRepository.getSecret(userId, remoteId);
  if (!isSignatureValid({ signature, secret, remoteId, expiresAt })) {
    throw new RequestError('permission_denied', 'signature is invalid');
  }
  const remainingMs = Number(expiresAt) - Date.now();
  if (remainingMs <= 0) {
    throw new RequestError('permission_denied', `URL has expired: expiresAt=${expiresAt}`);
  }
  const bytes = await photoRepository.read(userId, remoteId);
  response
    .type('image/jpeg')
    .set('Cache-Control', `private, max-age=${Math.floor(remainingMs / 1000)}`)
    .set('X-Content-Type-Options', 'nosniff')
    .send(bytes);
}

/** `DELETE ?remoteId`. Succeeds for a photo that is already removed. */
async function removePhoto({ auth, photoRepository }, request, response) {
  const { userId, remoteId } = parsePhotoQuery(request.query);
  await authoriseRequest(auth, request, userId);
  await photoRepository.remove(userId, remoteId);
  response.json({});
}

const HANDLERS = { PUT: uploadPhoto, POST: signDownload, GET: downloadPhoto, DELETE: removePhoto };

/** Handles one request to `media`. A refusal has the JSON body `{ code, message }`. */
async function handleMediaRequest(context, request, response) {
  try {
    const handle = HANDLERS[request.method];
    if (!handle) throw new RequestError('invalid_request', `Unsupported method=${request.method}`);
    await handle(context, request, response);
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    const { code, message } = error;
    response.status(HTTP_STATUS_BY_CODE[code]).json({ code, message });
  }
}

module.exports = { handleMediaRequest };
