import * as Location from 'expo-location';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

export function toFix({ coords, timestamp }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestamp };
}

/**
 * Foreground location. A permission is `{ granted, canAskAgain, status }`, and a fix is
 * `{ lat, lng, accuracyM, timestamp }`. Reading a position rejects when location is off or denied.
 */
export const location = {
  getPermission: () => Location.getForegroundPermissionsAsync(),
  requestPermission: () => Location.requestForegroundPermissionsAsync(),

  /** `mayPrompt` lets Android show its dialog that turns location on. */
  async getCurrentPosition({ mayPrompt = true } = {}) {
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: mayPrompt };
    return toFix(await Location.getCurrentPositionAsync(options));
  },

  async getLastKnownPosition() {
    const position = await Location.getLastKnownPositionAsync();
    return position && toFix(position);
  },

  /** Resolves to the function that stops the watcher. */
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (position) =>
      listener(toFix(position)),
    );
    return () => subscription.remove();
  },
};
