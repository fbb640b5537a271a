import * as Location from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: {} })),
  watchPositionAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('requestPermission', () => {
  test('starts no request when Android has granted precise location', async () => {
    const permission = { granted: true, android: { accuracy: 'fine' } };
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.requestPermission()).toBe(permission);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['is undetermined', { granted: false, status: 'undetermined' }],
    ['covers only approximate location', { granted: true, android: { accuracy: 'coarse' } }],
  ])('starts a request when the permission %s', async (_, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    await location.requestPermission();
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  { isLocationOn: true, expected: false },
  { isLocationOn: false, expected: true },
])('when hasServicesEnabledAsync is $isLocationOn', ({ isLocationOn, expected }) => {
  beforeEach(() => Location.hasServicesEnabledAsync.mockResolvedValue(isLocationOn));

  test(`getCurrentPosition sets mayShowUserSettingsDialog to ${expected}`, async () => {
    await location.getCurrentPosition();
    const [options] = Location.getCurrentPositionAsync.mock.lastCall;
    expect(options.mayShowUserSettingsDialog).toBe(expected);
  });

  test(`watchPosition sets mayShowUserSettingsDialog to ${expected}`, async () => {
    await location.watchPosition(jest.fn());
    const [options] = Location.watchPositionAsync.mock.lastCall;
    expect(options.mayShowUserSettingsDialog).toBe(expected);
  });
});
