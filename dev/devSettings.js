import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const DEFAULT_SETTINGS = {
  isAirplaneMode: false,
  areUploadsFailing: false,
  areUploadsSlow: false,
  isAnalysisFailing: false,
  isCameraDenied: false,
  isLocationDenied: false,
  isStorageFull: false,
  isMenuButtonHidden: false,
};

/** The dev menu's switches. They are stored, so that a restart stays in airplane mode. */
export const devSettings = createStore(
  persist(() => DEFAULT_SETTINGS, {
    name: 'dev-settings',
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Resolves once the stored switches are loaded. */
export const devSettingsLoaded = devSettings.persist.rehydrate();
