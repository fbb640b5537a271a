import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { loadUserData } from './loadUserData';
import { getStorageKey } from './storageKeys';

const userId = 'user-1';
const DRAFT_COUNT = 450;

function createFilledStorage() {
  const entries = Array.from({ length: DRAFT_COUNT }, (_, index) => [
    getStorageKey(userId, 'drafts', `draft-${index}`),
    '{}',
  ]);
  return createMemoryStorage(new Map(entries));
}

test('passes at most 200 keys to each multiGet call', async () => {
  const storage = createFilledStorage();
  const multiGet = jest.spyOn(storage, 'multiGet');
  await loadUserData({ userId, storage });
  expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([200, 200, 50]);
});

test('loads the values of every batch', async () => {
  const { drafts } = await loadUserData({ userId, storage: createFilledStorage() });
  expect(Object.keys(drafts)).toHaveLength(DRAFT_COUNT);
});
