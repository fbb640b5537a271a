import { Failure } from '../src/utils/failures';
import { devSettings, devSettingsLoaded } from './devSettings';

const SLOW_UPLOAD_DELAY_MS = 8000;
const DENIED_PERMISSION = { granted: false, canAskAgain: false, status: 'denied' };

/** Returns `service` with `methodNames` running `replacement` while the switch `settingName` is on. */
function overrideMethods(service, settingName, methodNames, replacement) {
  const methods = methodNames.map((name) => [
    name,
    (...args) =>
      devSettings.getState()[settingName]
        ? replacement(() => service[name](...args))
        : service[name](...args),
  ]);
  return { ...service, ...Object.fromEntries(methods) };
}

function failWhile(service, settingName, methodNames, failureKind) {
  return overrideMethods(service, settingName, methodNames, async () => {
    throw new Failure(failureKind, `Injected by the dev menu: ${settingName}=true`);
  });
}

function denyPermissionWhile(service, settingName) {
  const methodNames = ['getPermission', 'requestPermission'];
  return overrideMethods(service, settingName, methodNames, async () => DENIED_PERMISSION);
}

function wrapNetwork(network) {
  async function getIsOnline() {
    await devSettingsLoaded;
    return !devSettings.getState().isAirplaneMode && network.getIsOnline();
  }
  return {
    getIsOnline,
    subscribe(listener) {
      const notifyListener = () => getIsOnline().then(listener);
      const unsubscribeFunctions = [
        network.subscribe(notifyListener),
        devSettings.subscribe(notifyListener),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

function wrapMediaStore(mediaStore) {
  const slowStore = overrideMethods(mediaStore, 'areUploadsSlow', ['put'], async (put) => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_UPLOAD_DELAY_MS));
    return put();
  });
  const failingStore = failWhile(slowStore, 'areUploadsFailing', ['put'], 'server_error');
  return failWhile(failingStore, 'isAirplaneMode', Object.keys(mediaStore), 'no_connection');
}

/** Returns `services` with the failures that the dev menu switches on. */
export function injectFailures(services) {
  return {
    ...services,
    auth: failWhile(services.auth, 'isAirplaneMode', ['signIn', 'deleteAccount'], 'no_connection'),
    camera: denyPermissionWhile(services.camera, 'isCameraDenied'),
    location: denyPermissionWhile(services.location, 'isLocationDenied'),
    network: wrapNetwork(services.network),
    storage: failWhile(services.storage, 'isStorageFull', ['setItem'], 'storage_full'),
    createMediaStore: (...args) => wrapMediaStore(services.createMediaStore(...args)),
  };
}
