// Runs one scan for a temporary user, under `firebase emulators:exec`. The Functions emulator
// starts a process on a function's first request, and that process loads the backbone on its first
// analysis; this moves both delays from the developer's first scan to start-up.
const { deleteApp, initializeApp } = require('firebase-admin/app');
const { getFirestore } = require('firebase-admin/firestore');
const { MAX_PHOTOS_PER_SCAN } = require('../../functions/shared/limits');
const { getScanRef } = require('../../functions/src/documents');
const { getFunctionUrl, PROJECT_ID } = require('../emulatorConfig');
const { createNoiseJpeg } = require('./createNoiseJpeg');

const SCAN_ID = 'warm-up';
const TIMEOUT_MS = 120_000;

async function fetchJson(
  url,
  { method = 'POST', contentType = 'application/json', idToken, body },
) {
  const headers = { 'Content-Type': contentType };
  if (idToken) headers.Authorization = `Bearer ${idToken}`;
  const response = await fetch(url, { method, headers, body });
  if (!response.ok) throw new Error(`Request failed: url=${url}, status=${response.status}`);
  return response.json();
}

async function signUp() {
  const origin = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
  const url = `${origin}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`;
  const { localId, idToken } = await fetchJson(url, { body: '{}' });
  return { userId: localId, idToken };
}

async function uploadPhoto({ userId, idToken }) {
  const url = `${getFunctionUrl('media')}?userId=${userId}&scanId=${SCAN_ID}`;
  const body = await createNoiseJpeg();
  return fetchJson(url, { method: 'PUT', contentType: 'image/jpeg', idToken, body });
}

function waitForAnswer(scanRef) {
  return new Promise((resolve, reject) => {
    const unsubscribe = scanRef.onSnapshot((scan) => {
      if (scan.get('status') !== 'done' && !scan.get('analysisError')) return;
      unsubscribe();
      resolve();
    }, reject);
  });
}

async function main() {
  const app = initializeApp({ projectId: PROJECT_ID });
  const user = await signUp();
  const photos = await Promise.all(
    Array.from({ length: MAX_PHOTOS_PER_SCAN }, () => uploadPhoto(user)),
  );
  const scanRef = getScanRef(getFirestore(app), user.userId, SCAN_ID);
  await scanRef.set({
    id: SCAN_ID,
    crop: 'maize',
    part: 'leaf',
    photos,
    status: 'analysing',
    analysisRequestId: SCAN_ID,
    deletedAt: null,
  });
  await waitForAnswer(scanRef);
  await fetchJson(getFunctionUrl('deleteAccount'), { ...user, body: '{"data":null}' });
  await deleteApp(app);
}

setTimeout(() => {
  throw new Error(`The functions gave no answer: timeoutMs=${TIMEOUT_MS}`);
}, TIMEOUT_MS).unref();

main();
