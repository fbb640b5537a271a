import { getReactNativePersistence } from 'firebase/auth';
import { createCrashReporter } from './crashReporter';
import { createBackendServices } from './createBackendServices';
import { createPhoneServices } from './createPhoneServices';
import { initialiseFirebase } from './firebase';
import { createGoogleSignIn } from './googleSignIn';
import { createWeather } from './weather';

const FUNCTIONS_REGION = 'us-central1';

/** Returns the production services. `config` is the `extra` object of app.config.js. */
export function createServices(config) {
  const crashReporter = createCrashReporter({ dsn: config.sentryDsn });
  const phoneServices = createPhoneServices(config);
  const firebase = initialiseFirebase({
    options: config.firebase,
    region: FUNCTIONS_REGION,
    persistence: getReactNativePersistence(phoneServices.storage),
  });
  return {
    ...phoneServices,
    ...createBackendServices({
      firebase,
      mediaUrl: `https://${FUNCTIONS_REGION}-${config.firebase.projectId}.cloudfunctions.net/media`,
      googleSignIn: createGoogleSignIn(config.googleSignIn),
      createId: phoneServices.createId,
    }),
    crashReporter,
    weather: createWeather({ forecastUrl: config.forecastUrl }),
  };
}
