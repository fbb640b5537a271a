import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { buildFinding } from '../support/factories';
import { expectAllowed, expectDenied, OWNER_ID, setUpRulesEnvironment } from './rulesEnvironment';

const clients = setUpRulesEnvironment();

const ALL_CLIENTS = ['owner', 'otherUser', 'signedOut'];
const NON_OWNERS = ['otherUser', 'signedOut'];

/** Declares the tests that `clientNames` cannot update or delete the document `documentPath`. */
function testImmutability(documentPath, data, clientNames = ALL_CLIENTS) {
  describe.each(clientNames)('as %s', (clientName) => {
    beforeEach(() => clients.seed(documentPath, data));

    test('denies an update', () =>
      expectDenied(
        updateDoc(doc(clients[clientName], documentPath), { syncedAt: serverTimestamp() }),
      ));

    test('denies a delete', () => expectDenied(deleteDoc(doc(clients[clientName], documentPath))));
  });
}

describe('the user document', () => {
  const userPath = `users/${OWNER_ID}`;
  const user = {
    id: '0d3f5c1e-7a52-4a8e-9c43-1f0b6a2d9e77',
    providerSubject: OWNER_ID,
    email: 'ama@example.com',
    displayName: 'Ama Mensah',
    createdAt: 1000,
    syncedAt: serverTimestamp(),
  };

  test('allows the owner to create', () =>
    expectAllowed(setDoc(doc(clients.owner, userPath), user)));

  test('allows an account without a name or e-mail address', () =>
    expectAllowed(
      setDoc(doc(clients.owner, userPath), { ...user, email: null, displayName: null }),
    ));

  test('allows the owner to get', () => expectAllowed(getDoc(doc(clients.owner, userPath))));

  test.each(NON_OWNERS)('denies a create by %s', (clientName) =>
    expectDenied(setDoc(doc(clients[clientName], userPath), user)),
  );

  test.each(NON_OWNERS)('denies a get by %s', (clientName) =>
    expectDenied(getDoc(doc(clients[clientName], userPath))),
  );

  test.each(ALL_CLIENTS)('denies %s a list of users', (clientName) =>
    expectDenied(getDocs(collection(clients[clientName], 'users'))),
  );

  test.each([{ role: 'admin' }, { plan: 'pro' }, { providerSubject: 'other-user' }])(
    'denies a create with a forged %j',
    (values) => expectDenied(setDoc(doc(clients.owner, userPath), { ...user, ...values })),
  );

  test('denies an oversize displayName', () =>
    expectDenied(setDoc(doc(clients.owner, userPath), { ...user, displayName: 'a'.repeat(257) })));

  test.each([{ role: 'admin' }, { plan: 'pro' }])('denies adding %j later', async (values) => {
    await clients.seed(userPath, user);
    const changes = { ...values, syncedAt: serverTimestamp() };
    await expectDenied(updateDoc(doc(clients.owner, userPath), changes));
  });

  test('allows the owner to refresh syncedAt', async () => {
    await clients.seed(userPath, user);
    await expectAllowed(updateDoc(doc(clients.owner, userPath), { syncedAt: serverTimestamp() }));
  });

  test('denies the owner a delete', async () => {
    await clients.seed(userPath, user);
    await expectDenied(deleteDoc(doc(clients.owner, userPath)));
  });

  testImmutability(userPath, user, NON_OWNERS);
});

describe('findings', () => {
  const finding = { ...buildFinding(), syncedAt: serverTimestamp() };
  const collectionPath = `users/${OWNER_ID}/findings`;
  const findingPath = `${collectionPath}/${finding.id}`;

  test('allows the owner to get', () => expectAllowed(getDoc(doc(clients.owner, findingPath))));

  test('allows the owner to list', () =>
    expectAllowed(getDocs(collection(clients.owner, collectionPath))));

  test.each(NON_OWNERS)('denies a get by %s', (clientName) =>
    expectDenied(getDoc(doc(clients[clientName], findingPath))),
  );

  test.each(NON_OWNERS)('denies a list by %s', (clientName) =>
    expectDenied(getDocs(collection(clients[clientName], collectionPath))),
  );

  test.each(ALL_CLIENTS)('denies a create by %s', (clientName) =>
    expectDenied(setDoc(doc(clients[clientName], findingPath), finding)),
  );

  testImmutability(findingPath, finding);
});

describe.each([
  `media/${OWNER_ID}`,
  `media/${OWNER_ID}/photos/photo-1`,
  `media/${OWNER_ID}/photos/photo-1/chunks/0`,
  `accountDeletions/${OWNER_ID}`,
  `users/${OWNER_ID}/roles/admin`,
])('the server-only or unknown document %s', (documentPath) => {
  const data = { syncedAt: serverTimestamp() };

  test.each(ALL_CLIENTS)('denies a get by %s', (clientName) =>
    expectDenied(getDoc(doc(clients[clientName], documentPath))),
  );

  test.each(ALL_CLIENTS)('denies a list by %s', (clientName) =>
    expectDenied(getDocs(doc(clients[clientName], documentPath).parent)),
  );

  test.each(ALL_CLIENTS)('denies a create by %s', (clientName) =>
    expectDenied(setDoc(doc(clients[clientName], documentPath), data)),
  );

  testImmutability(documentPath, data);
});
