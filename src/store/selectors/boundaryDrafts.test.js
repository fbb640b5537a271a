import { findBoundaryDraft, getBoundaryDraftName, listBoundaryDrafts } from './boundaryDrafts';

const target = { fieldId: null, farmId: 'farm-1' };
const draft = { target, points: [{ position: [0, 0], source: 'tap' }], values: { name: '' } };
const drafts = { capture: { photos: [] }, [getBoundaryDraftName(target)]: draft };

test('lists only boundary drafts', () => {
  expect(listBoundaryDrafts(drafts)).toEqual([draft]);
});

test("does not find a farm's draft for another farm", () => {
  expect(findBoundaryDraft(drafts, { fieldId: null, farmId: 'farm-2' })).toBeNull();
});

test('ignores a malformed draft', () => {
  const malformedDrafts = { [getBoundaryDraftName(target)]: { ...draft, points: [null] } };
  expect(findBoundaryDraft(malformedDrafts, target)).toBeNull();
});
