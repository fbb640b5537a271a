import { browserLocalPersistence } from 'firebase/auth';
import { device } from '../../src/services/device';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserLocation } from './browserLocation';
import { BrowserMapView } from './BrowserMapView';
import { createBrowserPhotoFiles } from './browserPhotoFiles';
import { browserSharing } from './browserSharing';

function subscribeToEscapeKey(listener) {
  const handleKey = (event) => event.key === 'Escape' && listener();
  window.addEventListener('keyup', handleKey);
  return () => window.removeEventListener('keyup', handleKey);
}

/** The browser preview: the production device adapters, with fakes for those that need a phone. */
export function createPlatform() {
  return {
    host: window.location.hostname,
    persistence: browserLocalPersistence,
    services: {
      ...device,
      backButton: { subscribe: subscribeToEscapeKey },
      createPhotoFiles: createBrowserPhotoFiles,
      DatePicker: BrowserDatePicker,
      haptics: { playImpact() {}, playSuccess() {} },
      keepAwake: { activate: async () => {}, deactivate: async () => {} },
      links: {
        ...device.links,
        openSettings: async () => console.info("Opens the phone's settings"),
      },
      location: browserLocation,
      MapView: BrowserMapView,
      sharing: browserSharing,
    },
  };
}
