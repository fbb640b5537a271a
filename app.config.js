const { version } = require('./package.json');

const APPLICATION_ID = 'app.leafscout';

const REQUIRED_VARIABLES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'GOOGLE_WEB_CLIENT_ID',
  'GOOGLE_IOS_CLIENT_ID',
  'MAPBOX_ACCESS_TOKEN',
  'OPEN_METEO_FORECAST_URL',
  'SENTRY_DSN',
  'SENTRY_ORG',
  'SENTRY_PROJECT',
];

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Leafscout uses the camera to photograph the plants that you want to check.',
    NSLocationWhenInUseUsageDescription:
      'Leafscout uses your location to map your fields and to mark where a scan or note was made.',
    NSPhotoLibraryUsageDescription: 'Leafscout checks the plant photos that you choose.',
  },
  fr: {
    NSCameraUsageDescription:
      'Leafscout utilise l’appareil photo pour photographier les plantes à vérifier.',
    NSLocationWhenInUseUsageDescription:
      'Leafscout utilise votre position pour tracer vos parcelles et situer vos scans et vos notes.',
    NSPhotoLibraryUsageDescription: 'Leafscout analyse les photos de plantes que vous choisissez.',
  },
};

/** Returns the settings and plugins of the hosted services. Throws when a variable is missing. */
function readServiceConfig(env) {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !env[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables (see .env.example): ${missingNames.join(', ')}`);
  }
  const iosUrlScheme = env.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  return {
    plugins: [
      ['@react-native-google-signin/google-signin', { iosUrlScheme }],
      ['@sentry/react-native/expo', { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }],
    ],
    extra: {
      firebase: {
        apiKey: env.FIREBASE_API_KEY,
        projectId: env.FIREBASE_PROJECT_ID,
        appId: env.FIREBASE_APP_ID,
      },
      googleSignIn: {
        webClientId: env.GOOGLE_WEB_CLIENT_ID,
        iosClientId: env.GOOGLE_IOS_CLIENT_ID,
      },
      mapboxAccessToken: env.MAPBOX_ACCESS_TOKEN,
      forecastUrl: env.OPEN_METEO_FORECAST_URL,
      sentryDsn: env.SENTRY_DSN,
    },
  };
}

module.exports = function createAppConfig() {
  const { env } = process;
  // A dev build loads its JavaScript from `npm run dev`, which uses no hosted service.
  const services =
    env.APP_VARIANT === 'development' ? { plugins: [], extra: {} } : readServiceConfig(env);

  return {
    name: 'Leafscout',
    slug: 'leafscout',
    scheme: 'leafscout',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    locales: { en: { ios: PERMISSION_TEXTS.en }, fr: { ios: PERMISSION_TEXTS.fr } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      // A backup would copy the sign-in token and the sync cursors to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: '#15803D',
      },
      // Expo's template and libraries declare these. The system photo picker needs none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-camera',
        { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
      ],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 160, backgroundColor: '#F8FAFC' },
      ],
      '@rnmapbox/maps',
      ['./plugins/withAsyncStorageLimit', { sizeMb: 512 }],
      ...services.plugins,
    ],
    extra: { ...services.extra, eas: { projectId: env.EAS_PROJECT_ID } },
  };
};
