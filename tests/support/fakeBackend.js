import { createFakeDatabase } from '../../dev/fakes/fakeDatabase';
import { createFakeMediaStore } from '../../dev/fakes/fakeMediaStore';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createMemoryPhotoFiles } from '../../dev/fakes/memoryPhotoFiles';
import { Failure } from '../../src/utils/failures';
import { buildDoneScan } from './factories';
import { startTestPhone } from './testPhone';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns the properties that the server adds to `scan` when its analysis succeeds. */
export function buildResult(scan) {
  const { outcome, band, findings, guidance, engineVersion } = buildDoneScan({ id: scan.id });
  return { outcome, band, findings, guidance, engineVersion };
}

/** Advances the fake timers by `durationMs`, and lets the work that they start finish. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** An implementation for a mocked remote call that never gets an answer. */
export const createPendingPromise = () => new Promise(() => {});

/** Returns an implementation for a mocked remote call that rejects with the failure `kind`. */
export const rejectWith = (kind) => () => Promise.reject(new Failure(kind, `Injected: ${kind}`));

/** Holds the calls of the jest mock `mock`. Returns the function that lets them proceed. */
export function holdCalls(mock) {
  const implementation = mock.getMockImplementation();
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  mock.mockImplementation(async (...parameters) => {
    await released;
    return implementation(...parameters);
  });
  return () => {
    release();
    return advanceTime();
  };
}

function mockMethods(service) {
  const methods = Object.entries(service).filter(([, value]) => typeof value === 'function');
  return Object.fromEntries(methods.map(([name, method]) => [name, jest.fn(method)]));
}

/**
 * One user's in-memory server, for tests under fake timers. `analyseScan` and the methods of each
 * phone's `database` and `mediaStore` are jest mocks, which a test can make fail or hang.
 */
export function createFakeBackend() {
  const clock = { now: () => Date.now() };
  const analyseScan = jest.fn(async (scan) => buildResult(scan));
  const database = createFakeDatabase({ clock, analyseScan });
  const storedFiles = createMemoryPhotoFiles();

  /** Starts a phone and lets its first pull finish. */
  async function startPhone({ isOnline = true, ...options } = {}) {
    const phone = await startTestPhone({
      database: mockMethods(database),
      createMediaStore: (photoFiles) =>
        mockMethods(createFakeMediaStore({ photoFiles, storedFiles, clock })),
      network: createFakeNetwork(isOnline),
      ...options,
    });
    await advanceTime();
    const setIsOnline = (value) => {
      phone.network.setIsOnline(value);
      return advanceTime();
    };
    return { ...phone, setIsOnline };
  }

  return {
    ...database.server,
    database,
    analyseScan,
    storedFiles,
    startPhone,
    getDocument: (collection, id) => database.server.collections[collection].get(id),
  };
}

/** Gives each test of the calling file its own fake timers. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 10) }));
  afterEach(() => jest.useRealTimers());
}
