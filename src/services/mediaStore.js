import { FAILURE_KINDS, Failure } from '../utils/failures';
import { toAuthFailure } from './authFailure';

const BASE_TIMEOUT_MS = 30_000;
// 24 kbit/s, the uplink of a weak 2G connection: a 400 kB photo has 163 s in total.
const MIN_UPLOAD_BYTES_PER_MS = 3;

/** Resolves to `{ status, text }` once the whole response has arrived. */
async function fetchText(url, init) {
  const timeoutMs = BASE_TIMEOUT_MS + Math.ceil((init.body?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    const kind = controller.signal.aborted ? 'timeout' : 'no_connection';
    throw new Failure(kind, `Media request failed: method=${init.method}`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

function parseResponse({ status, text }) {
  let body;
  try {
    body = JSON.parse(text);
  } catch (cause) {
    // A gateway's error page, or a captive portal.
    throw new Failure('server_error', `Media response is not JSON: status=${status}`, { cause });
  }
  if (status === 200) return body;
  const kind = FAILURE_KINDS.includes(body.code) ? body.code : 'server_error';
  throw new Failure(kind, `Media request refused: status=${status}, message=${body.message}`);
}

/** The photos of `userId`, behind the `media` function at `baseUrl`. Rejects with a `Failure`. */
export function createMediaStore({ firebaseAuth, baseUrl, userId, photoFiles }) {
  function buildUrl(query) {
    return `${baseUrl}?${new URLSearchParams(query)}`;
  }

  async function getIdToken() {
    await firebaseAuth.authStateReady();
    const user = firebaseAuth.currentUser;
    // On a shared phone, another user can sign in while this store still has work in progress.
    if (user?.uid !== userId) {
      throw new Failure('unauthenticated', `User is not signed in: userId=${userId}`);
    }
    return user.getIdToken().catch((error) => {
      throw toAuthFailure('getIdToken', error);
    });
  }

  async function sendRequest(method, query, { body, headers } = {}) {
    const authorization = `Bearer ${await getIdToken()}`;
    const init = { method, body, headers: { ...headers, Authorization: authorization } };
    return parseResponse(await fetchText(buildUrl(query), init));
  }

  return {
    /** Uploads a photo and resolves to its `remoteId`. A repeated call stores no second copy. */
    async put(scanId, localUri) {
      const body = await photoFiles.readBytes(localUri);
      const headers = { 'Content-Type': 'image/jpeg' };
      const { remoteId } = await sendRequest('PUT', { userId, scanId }, { body, headers });
      return remoteId;
    },

    /** Resolves to a URL that serves the photo, without credentials, for 10 minutes. */
    async signedUrl(remoteId) {
      return buildUrl(await sendRequest('POST', { remoteId }));
    },

    async remove(remoteId) {
      await sendRequest('DELETE', { remoteId });
    },
  };
}
