import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { buildDoneScan, buildFarm, buildField, buildNote } from '../../tests/support/factories';
import { renderApp } from '../../tests/support/renderApp';
import { Failure } from '../utils/failures';

const NOTE_TEXT = 'Yellow streaks behind the house of Kofi';
const SCAN = buildDoneScan({ fieldId: 'field-1' });
const PHOTO_NAME = SCAN.photos[0].localUri;

// Only the native module is replaced, so the SDK builds each event as it does on a phone.
const nativeModule = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  captureScreenshot: jest.fn(),
  fetchViewHierarchy: jest.fn(),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  fetchModules: async () => null,
  fetchNativeRelease: async () => ({ id: 'app.leafscout', version: '1.0.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'installation-id' },
    breadcrumbs: [{ category: 'http', data: { url: PHOTO_NAME } }],
  }),
};
NativeModules.RNSentry = nativeModule;
// The SDK starts an interval when it loads, which would keep Jest running.
jest.useFakeTimers();
const Sentry = jest.requireActual('@sentry/react-native');
jest.useRealTimers();
const { createCrashReporter } = jest.requireActual('./crashReporter');

let crashReporter;

beforeAll(() => {
  // In development the SDK also asks Metro for source maps.
  jest.replaceProperty(globalThis, '__DEV__', false);
  crashReporter = createCrashReporter({ dsn: 'http://key@127.0.0.1/1' });
  jest.restoreAllMocks();
});

/** Resolves to the text of every envelope that reaches the native SDK for `error`. */
async function captureEnvelopes(error) {
  nativeModule.captureEnvelope.mockClear();
  crashReporter.captureError(error);
  await Sentry.flush();
  return nativeModule.captureEnvelope.mock.calls
    .map(([base64]) => Buffer.from(base64, 'base64').toString())
    .filter((envelope) => envelope.includes('"type":"event"'));
}

async function captureEvent(error) {
  const [envelope] = await captureEnvelopes(error);
  return JSON.parse(envelope.split('\n')[2]);
}

test('reports the type, message and stack of a programming error', async () => {
  const event = await captureEvent(new TypeError('undefined is not a function'));
  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      value: 'undefined is not a function',
      stacktrace: { frames: expect.any(Array) },
    },
  ]);
});

test.each(['no_connection', 'timeout'])('drops a %s Failure', async (kind) => {
  expect(await captureEnvelopes(new Failure(kind, 'Request failed'))).toEqual([]);
});

test('reports a Failure of another kind', async () => {
  expect(await captureEnvelopes(new Failure('server_error', 'Request failed'))).toHaveLength(1);
});

test('sends neither the note nor the photo that is on screen', async () => {
  const records = {
    farms: [buildFarm({ id: 'farm-1' })],
    fields: [buildField({ id: 'field-1' })],
    scans: [SCAN],
    notes: [buildNote({ scanId: SCAN.id, text: NOTE_TEXT })],
  };
  await renderApp({ records, services: { crashReporter }, route: ['Result', { scanId: SCAN.id }] });
  await screen.findByText(NOTE_TEXT);
  await screen.findAllByLabelText(/photo 1/i);
  Sentry.addBreadcrumb({ category: 'console', message: NOTE_TEXT });

  const [envelope] = await captureEnvelopes(new TypeError('Render failed'));

  expect(envelope).toContain('Render failed');
  expect(envelope).not.toContain(NOTE_TEXT);
  expect(envelope).not.toContain(PHOTO_NAME);
  expect(nativeModule.captureScreenshot).not.toHaveBeenCalled();
  expect(nativeModule.fetchViewHierarchy).not.toHaveBeenCalled();
});

test.each([
  ['an error message', new SyntaxError(`Unexpected token in ${NOTE_TEXT}`)],
  ['a cause', new Failure('storage_full', 'Write failed', { cause: new Error(NOTE_TEXT) })],
  ['a thrown string', NOTE_TEXT],
  ['a thrown object', { text: NOTE_TEXT }],
])('removes user text from %s', async (description, error) => {
  const [envelope] = await captureEnvelopes(error);
  expect(envelope).not.toContain(NOTE_TEXT);
});

test('identifies no user', async () => {
  expect(await captureEvent(new TypeError('Save failed'))).not.toHaveProperty('user');
});

test('turns off breadcrumbs and attachments for native crashes too', () => {
  expect(nativeModule.initNativeSdk.mock.lastCall[0]).toMatchObject({
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    sendDefaultPii: false,
  });
});

test('installs no session replay', () => {
  expect(Sentry.getClient().getIntegrationByName('MobileReplay')).toBeUndefined();
});
