import {
  advanceTime,
  createFakeBackend,
  DAY_MS,
  holdCalls,
  installFakeTimers,
  MINUTE_MS,
  createPendingPromise,
  rejectWith,
  SECOND_MS,
} from '../../tests/support/fakeBackend';
import { getRetryDelayMs } from './retryPolicy';

let backend;
let phone;

installFakeTimers();

beforeEach(async () => {
  backend = createFakeBackend();
  phone = await backend.startPhone();
});

const deliverWrites = () =>
  phone.database.setDocument.mockImplementation(backend.database.setDocument);

async function addFarmThatFails(kind) {
  phone.database.setDocument.mockImplementation(rejectWith(kind));
  const farm = await phone.addFarm();
  await advanceTime();
  return farm;
}

test('sends a saved record and removes its queue item', async () => {
  const farm = await phone.addFarm();
  await advanceTime();

  expect(backend.getDocument('farms', farm.id)).toMatchObject(farm);
  expect(phone.getState().queue.size).toBe(0);
});

test('retries after 30, 60, 120 and 240 s, then marks the item failed', async () => {
  const startedAt = Date.now();
  const attemptTimes = [];
  phone.database.setDocument.mockImplementation(() => {
    attemptTimes.push((Date.now() - startedAt) / SECOND_MS);
    return rejectWith('server_error')();
  });

  const { id } = await phone.addFarm();
  await advanceTime(DAY_MS);

  expect(attemptTimes).toEqual([0, 30, 90, 210, 450]);
  expect(phone.getItem(id)).toMatchObject({ status: 'failed', failureReason: 'server_error' });
});

test('caps the back-off at 30 minutes', () => {
  expect([5, 6, 20].map(getRetryDelayMs)).toEqual([16, 30, 30].map((count) => count * MINUTE_MS));
});

test('sends a failed item when the user retries', async () => {
  const { id } = await addFarmThatFails('server_error');
  await advanceTime(DAY_MS);
  deliverWrites();

  await phone.actions.retryFailedItems();
  await advanceTime();

  expect(backend.getDocument('farms', id)).toBeDefined();
});

test('skips the back-off on syncNow', async () => {
  const { id } = await addFarmThatFails('server_error');
  deliverWrites();

  await phone.syncNow();
  await advanceTime();

  expect(backend.getDocument('farms', id)).toBeDefined();
});

test('retries on time when the clock moves back a year during the back-off', async () => {
  const { id } = await addFarmThatFails('server_error');
  deliverWrites();
  phone.clock.now = () => Date.now() - 365 * DAY_MS;

  await advanceTime(30 * SECOND_MS);

  expect(backend.getDocument('farms', id)).toBeDefined();
});

test('sends other items while one hangs', async () => {
  phone.database.setDocument.mockImplementationOnce(createPendingPromise);
  const hangingFarm = await phone.addFarm();
  await phone.addFarm();
  await advanceTime();

  expect([...phone.getState().queue.keys()]).toEqual([hangingFarm.id]);
});

test('sends an edit that was made while its record was being pushed', async () => {
  const releaseWrites = holdCalls(phone.database.setDocument);
  const farm = await phone.addFarm();
  await advanceTime();
  await phone.actions.saveFarm({ ...farm, name: 'New name' });

  await releaseWrites();

  expect(backend.getDocument('farms', farm.id).name).toBe('New name');
});

test('marks an item failed at once when the server refuses it', async () => {
  const { id } = await addFarmThatFails('permission_denied');

  expect(phone.getItem(id)).toMatchObject({ status: 'failed', failureReason: 'permission_denied' });
});

test.each([
  ['is newer', 1],
  ['has the same updatedAt', 0],
])("adopts the server's copy when a push is refused because it %s", async (_, aheadMs) => {
  const releaseWrites = holdCalls(phone.database.setDocument);
  const farm = await phone.addFarm();
  const serverFarm = { ...farm, name: 'Other phone', updatedAt: farm.updatedAt + aheadMs };
  // Written past the listener, so that only the refusal can reveal it.
  backend.collections.farms.set(farm.id, { ...serverFarm, syncedAt: Date.now() });

  await releaseWrites();

  expect(phone.getState().farms.get(farm.id)).toEqual(serverFarm);
  expect(phone.getState().queue.size).toBe(0);
});

test('finishes an item whose timed-out write is delivered late', async () => {
  const releaseWrites = holdCalls(phone.database.setDocument);
  const { id } = await phone.addFarm();
  await advanceTime(25 * SECOND_MS);
  expect(phone.getItem(id).failureReason).toBe('timeout');

  await releaseWrites();

  expect(phone.getState().queue.size).toBe(0);
});

test('reports an unexpected error and keeps the item', async () => {
  const error = new TypeError('Unsupported field value');
  phone.database.setDocument.mockRejectedValue(error);
  const { id } = await phone.addFarm();
  await advanceTime();

  expect(phone.errors).toEqual([error]);
  expect(phone.getItem(id)).toMatchObject({ status: 'pending', attempts: 1 });
});

test('pauses an item, without using attempts, while its outcome cannot be stored', async () => {
  const releaseWrites = holdCalls(phone.database.setDocument);
  const { id } = await phone.addFarm();
  const setItem = jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('disk is full'));
  await releaseWrites();
  await advanceTime(10 * MINUTE_MS);
  expect(phone.getItem(id)).toMatchObject({ status: 'pending', attempts: 0 });

  setItem.mockRestore();
  await advanceTime(30 * MINUTE_MS);

  expect(phone.getState().queue.size).toBe(0);
});
