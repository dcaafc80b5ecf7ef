import { PermissionsAndroid, Platform } from 'react-native';

import { createAndroidMidiInput } from '../createAndroidMidiInput';

beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
});

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('API level %d requests %j', async (apiLevel, expectedPermissions) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  await createAndroidMidiInput({}, {}).requestPermission();

  expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test('a permission that was never requested is undetermined', async () => {
  expect(await createAndroidMidiInput({}, {}).getPermissionState()).toBe('undetermined');
});

test('a refused request is denied', async () => {
  expect(await createAndroidMidiInput({}, {}).requestPermission()).toBe('denied');
});

test('a denied permission becomes granted after a change in the system settings', async () => {
  const input = createAndroidMidiInput({}, {});
  await input.requestPermission();

  PermissionsAndroid.check.mockResolvedValue(true);

  expect(await input.getPermissionState()).toBe('granted');
});
