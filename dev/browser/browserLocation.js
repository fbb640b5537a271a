import { location, toFix } from '../../src/services/location';

/** The production adapter, with the browser's position watcher in place of expo-location's. */
export const browserLocation = {
  ...location,
  async watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition((position) => listener(toFix(position)));
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
