import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as Speech from 'expo-speech';
import { AppState, BackHandler, Linking } from 'react-native';
import { camera } from './camera';
import { gallery } from './gallery';
import { location } from './location';
import { photoProcessor } from './photoProcessor';

function toUnsubscribe(subscription) {
  return () => subscription.remove();
}

function isOnline({ isConnected, isInternetReachable }) {
  return Boolean(isConnected) && isInternetReachable !== false;
}

/** The device services that need no configuration. */
export const device = {
  appVersion: Constants.expoConfig?.version,
  storage: AsyncStorage,
  clock: { now: () => Date.now() },
  createId: randomUUID,
  getDeviceLanguages: () => getLocales().map((locale) => locale.languageCode),
  camera,
  gallery,
  location,
  photoProcessor,
  network: {
    getIsOnline: async () => isOnline(await getNetworkStateAsync()),
    subscribe: (listener) =>
      toUnsubscribe(addNetworkStateListener((state) => listener(isOnline(state)))),
  },
  appState: {
    // iOS reports `inactive` under a permission prompt, while the app is still on the screen.
    subscribe: (listener) =>
      toUnsubscribe(
        AppState.addEventListener('change', (state) => {
          if (state !== 'inactive') listener(state === 'active');
        }),
      ),
  },
  backButton: {
    subscribe: (listener) =>
      toUnsubscribe(
        BackHandler.addEventListener('hardwareBackPress', () => {
          listener();
          return true;
        }),
      ),
  },
  haptics: {
    playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  },
  imageCache: {
    async findUri(cacheKey) {
      const path = await Image.getCachePathAsync(cacheKey);
      return path && `file://${path}`;
    },
    clear: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
  },
  keepAwake: { activate: () => activateKeepAwakeAsync(), deactivate: () => deactivateKeepAwake() },
  links: { openSettings: () => Linking.openSettings(), openUrl: (url) => Linking.openURL(url) },
  speech: {
    speak: (text, { language, onEnd }) =>
      Speech.speak(text, {
        language,
        // The app's default iOS audio session is muted by the silent switch.
        useApplicationAudioSession: false,
        onDone: onEnd,
        onStopped: onEnd,
        onError: onEnd,
      }),
    stop: () => Speech.stop(),
  },
};
