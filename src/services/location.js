import * as Location from 'expo-location';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

export function toFix({ coords, timestamp }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestamp };
}

// Android's dialog also demands network location, which GPS does not need, and a refusal fails the
// request. It is therefore shown only when location is off altogether.
async function needsSettingsDialog() {
  return !(await Location.hasServicesEnabledAsync());
}

/**
 * Foreground location. A permission is `{ granted, canAskAgain, status }`, and a fix is
 * `{ lat, lng, accuracyM, timestamp }`. Reading a position rejects when location is off or denied.
 */
export const location = {
  getPermission: () => Location.getForegroundPermissionsAsync(),

  async requestPermission() {
    // On Android even a request with nothing to ask can pause the activity, which interrupts a walk.
    const permission = await Location.getForegroundPermissionsAsync();
    if (permission.android?.accuracy === 'fine') return permission;
    return Location.requestForegroundPermissionsAsync();
  },

  /** `mayPrompt` lets Android show its dialog that turns location on. */
  async getCurrentPosition({ mayPrompt = true } = {}) {
    const mayShowUserSettingsDialog = mayPrompt && (await needsSettingsDialog());
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog };
    return toFix(await Location.getCurrentPositionAsync(options));
  },

  async getLastKnownPosition() {
    const position = await Location.getLastKnownPositionAsync();
    return position && toFix(position);
  },

  /** Resolves to the function that stops the watcher. */
  async watchPosition(listener) {
    const options = { ...WATCH_OPTIONS, mayShowUserSettingsDialog: await needsSettingsDialog() };
    const subscription = await Location.watchPositionAsync(options, (position) =>
      listener(toFix(position)),
    );
    return () => subscription.remove();
  },
};
