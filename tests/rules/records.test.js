import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import {
  buildFarmDocument,
  buildFieldDocument,
  buildNoteDocument,
  buildScanDocument,
  buildTombstone,
} from '../support/documents';
import { expectAllowed, expectDenied, OWNER_ID, setUpRulesEnvironment } from './rulesEnvironment';

const clients = setUpRulesEnvironment();

describe.each([
  ['farms', buildFarmDocument, { name: 'Valley farm' }],
  ['fields', buildFieldDocument, { name: 'South maize' }],
  ['notes', buildNoteDocument, { status: 'done' }],
  ['scans', buildScanDocument, { fieldId: 'field-2' }],
])('%s', (collectionId, buildDocument, edit) => {
  const record = buildDocument(OWNER_ID);
  const collectionPath = `users/${OWNER_ID}/${collectionId}`;
  const getRef = (client = clients.owner) => doc(client, collectionPath, record.id);

  function writeEdit(client, overrides) {
    const changes = { ...edit, updatedAt: record.updatedAt + 1, ...overrides };
    return updateDoc(getRef(client), { syncedAt: serverTimestamp(), ...changes });
  }

  describe('without a stored record', () => {
    test('allows the owner to create', () => expectAllowed(setDoc(getRef(), record)));

    test.each(['otherUser', 'signedOut'])('denies a create by %s', (clientName) =>
      expectDenied(setDoc(getRef(clients[clientName]), record)),
    );

    test.each(['role', 'plan', 'colour'])('denies a create with the unknown field %s', (key) =>
      expectDenied(setDoc(getRef(), { ...record, [key]: 'admin' })),
    );

    test.each(Object.keys(record))('denies a create without %s', (key) => {
      const { [key]: omitted, ...incompleteRecord } = record;
      return expectDenied(setDoc(getRef(), incompleteRecord));
    });

    test.each(Object.keys(record))('denies a create whose %s has the wrong type', (key) =>
      expectDenied(setDoc(getRef(), { ...record, [key]: { nested: true } })),
    );

    test('denies an id that differs from the document id', () =>
      expectDenied(setDoc(getRef(), { ...record, id: 'other-id' })));

    test('denies a syncedAt from the device clock', () =>
      expectDenied(setDoc(getRef(), { ...record, syncedAt: Timestamp.fromMillis(1000) })));

    test('allows a tombstone', () => expectAllowed(setDoc(getRef(), buildTombstone(record))));
  });

  describe('with a stored record', () => {
    beforeEach(() => setDoc(getRef(), record));

    test('allows the owner to get', () => expectAllowed(getDoc(getRef())));

    test('allows the owner to list', () =>
      expectAllowed(getDocs(collection(clients.owner, collectionPath))));

    test('denies a query across users', () =>
      expectDenied(getDocs(collectionGroup(clients.owner, collectionId))));

    test('allows a newer edit', () => expectAllowed(writeEdit(clients.owner)));

    test('denies an older edit', () =>
      expectDenied(writeEdit(clients.owner, { updatedAt: record.updatedAt - 1 })));

    test('denies an edit with the stored updatedAt', () =>
      expectDenied(writeEdit(clients.owner, { updatedAt: record.updatedAt })));

    test.each(['role', 'plan'])('denies an edit that adds %s', (key) =>
      expectDenied(writeEdit(clients.owner, { [key]: 'admin' })),
    );

    test('denies an edit that leaves syncedAt unchanged', () =>
      expectDenied(updateDoc(getRef(), { ...edit, updatedAt: record.updatedAt + 1 })));

    test('denies the owner a hard delete', () => expectDenied(deleteDoc(getRef())));

    test('allows a tombstone that is older than the record', () =>
      expectAllowed(setDoc(getRef(), buildTombstone(record, { updatedAt: 1, deletedAt: 1 }))));

    test('denies a tombstone that keeps the content', () =>
      expectDenied(setDoc(getRef(), { ...record, ...buildTombstone(record) })));

    describe.each(['otherUser', 'signedOut'])('as %s', (clientName) => {
      test('denies a get', () => expectDenied(getDoc(getRef(clients[clientName]))));

      test('denies a list', () =>
        expectDenied(getDocs(collection(clients[clientName], collectionPath))));

      test('denies an edit', () => expectDenied(writeEdit(clients[clientName])));

      test('denies a tombstone', () =>
        expectDenied(setDoc(getRef(clients[clientName]), buildTombstone(record))));

      test('denies a hard delete', () => expectDenied(deleteDoc(getRef(clients[clientName]))));
    });
  });

  describe('with a stored tombstone', () => {
    beforeEach(() => setDoc(getRef(), buildTombstone(record)));

    test('denies a newer live version', () =>
      expectDenied(setDoc(getRef(), { ...record, updatedAt: record.updatedAt + 1000 })));

    test('denies clearing deletedAt', () =>
      expectDenied(setDoc(getRef(), buildTombstone(record, { deletedAt: null }))));

    test('allows a repeated tombstone', () =>
      expectAllowed(setDoc(getRef(), buildTombstone(record))));
  });
});
