import { randomUUID } from 'node:crypto';
import { openUserStore } from '../src/store/openUserStore';
import { getBoundaryPositions } from '../src/utils/geometry/boundary';
import { toShapePoints } from '../src/utils/geometry/drawing';
import { resolveOutline } from '../src/utils/geometry/outline';
import { addDemoData } from './demoData';
import { createMemoryPhotoFiles } from './fakes/memoryPhotoFiles';
import { createMemoryStorage } from './fakes/memoryStorage';

test('saves five fields that the editor accepts', async () => {
  const store = await openUserStore({
    userId: 'user-1',
    storage: createMemoryStorage(),
    photoFiles: createMemoryPhotoFiles(),
    clock: { now: () => Date.now() },
    createId: randomUUID,
  });
  await addDemoData(store.actions);
  const problems = [...store.getState().fields.values()].map(
    ({ boundary }) => resolveOutline(toShapePoints(getBoundaryPositions(boundary))).problem,
  );
  expect(problems).toEqual(Array(5).fill(null));
});
