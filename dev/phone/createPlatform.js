import Constants from 'expo-constants';
// eslint-disable-next-line import/named -- only the SDK's React Native build has this export.
import { getReactNativePersistence } from 'firebase/auth';
import { createPhoneServices } from '../../src/services/createPhoneServices';

/** A phone's dev build: the production device adapters, and the emulators on Metro's host. */
export function createPlatform() {
  const services = createPhoneServices(Constants.expoConfig.extra);
  return {
    services,
    host: Constants.expoConfig.hostUri.split(':')[0],
    persistence: getReactNativePersistence(services.storage),
  };
}
