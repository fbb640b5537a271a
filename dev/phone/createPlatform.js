import Constants from 'expo-constants';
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
