import { execFileSync } from 'node:child_process';
import createAppConfig from '../app.config';
import { BUILD_ENVIRONMENT } from './support/buildEnvironment';

afterEach(() => jest.restoreAllMocks());

test('names the variable that a production build lacks', () => {
  jest.replaceProperty(process, 'env', { ...BUILD_ENVIRONMENT, MAPBOX_ACCESS_TOKEN: '' });
  expect(createAppConfig).toThrow(/: MAPBOX_ACCESS_TOKEN$/);
});

test('configures a dev build without any service variable', () => {
  jest.replaceProperty(process, 'env', { APP_VARIANT: 'development' });
  expect(createAppConfig().extra.firebase).toBeUndefined();
});

describe('after the config plugins have run', () => {
  let nativeConfig;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      { env: { ...process.env, ...BUILD_ENVIRONMENT, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    nativeConfig = JSON.parse(output)._internal.modResults;
  });

  test('Android requests only the permissions that the app uses', () => {
    const permissions = nativeConfig.android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('iOS has no microphone, motion or background location text', () => {
    const keys = Object.keys(nativeConfig.ios.infoPlist);
    expect(
      keys.filter((key) => /Microphone|Motion|LocationAlways|BackgroundModes/.test(key)),
    ).toEqual([]);
  });

  test("AsyncStorage's Android limit is raised", () => {
    expect(nativeConfig.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});
