import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { emulators } from '../../dev/emulatorConfig';

export const OWNER_ID = 'owner';
export const OTHER_USER_ID = 'other-user';

/**
 * Registers hooks that load firestore.rules into a project of its own. Inside a test, the returned
 * object has the Firestore clients `owner`, `otherUser` and `signedOut`.
 */
export function setUpRulesEnvironment() {
  let environment;
  const clients = {
    /** Stores `data` under `documentPath` without the rules, as the server does. */
    seed: (documentPath, data) =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(context.firestore(), documentPath), data),
      ),
  };

  beforeAll(async () => {
    // The SDK logs every refused write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-leafscout-rules',
      firestore: {
        ...emulators.firestore,
        rules: readFileSync(path.resolve('firestore.rules'), 'utf8'),
      },
    });
    clients.owner = environment.authenticatedContext(OWNER_ID).firestore();
    clients.otherUser = environment.authenticatedContext(OTHER_USER_ID).firestore();
    clients.signedOut = environment.unauthenticatedContext().firestore();
  });

  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return clients;
}

export function expectAllowed(operation) {
  return expect(operation.then(() => 'allowed')).resolves.toBe('allowed');
}

export function expectDenied(operation) {
  return expect(operation).rejects.toMatchObject({ code: 'permission-denied' });
}
