import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createBackendServices } from '../src/services/createBackendServices';
import { initialiseFirebase } from '../src/services/firebase';
import { Failure } from '../src/utils/failures';
import { emulators, getFunctionUrl, PROJECT_ID, REGION } from './emulatorConfig';
import { createFakeWeather } from './fakes/fakeWeather';
import { injectFailures } from './injectFailures';
import { testGoogleSignIn } from './testLogins';

function logUnexpectedError(error) {
  if (!(error instanceof Failure)) console.warn('Crash report:', error);
}

/** Joins a platform's device `services` to the emulators on `host`. */
export function createDevServices({ services, host, persistence }) {
  const firebase = initialiseFirebase({
    options: { projectId: PROJECT_ID, apiKey: 'emulator' },
    region: REGION,
    persistence,
  });
  connectAuthEmulator(firebase.firebaseAuth, `http://${host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, emulators.firestore.port);
  connectFunctionsEmulator(firebase.functions, host, emulators.functions.port);

  return injectFailures({
    ...services,
    ...createBackendServices({
      firebase,
      mediaUrl: getFunctionUrl('media', host),
      googleSignIn: testGoogleSignIn,
      createId: services.createId,
    }),
    crashReporter: { captureError: logUnexpectedError },
    weather: createFakeWeather({ clock: services.clock }),
  });
}
