import { PermissionsAndroid, Platform } from 'react-native';

import { radio } from '@/services/beacons/radio';

test('Android 12 needs the Nearby devices permission, and older versions do not', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  const check = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const ask = jest.spyOn(PermissionsAndroid, 'requestMultiple');
  const scan = 'android.permission.BLUETOOTH_SCAN';
  expect(await radio.readState()).toBe('on');

  version.mockReturnValue(31);
  expect(await radio.readState()).toBe('bluetooth_denied');
  ask.mockResolvedValue({ [scan]: 'never_ask_again' });
  expect(await radio.askPermission()).toBe(false);
  expect(ask).toHaveBeenCalledWith(expect.arrayContaining([scan]));

  check.mockResolvedValue(true);
  expect(await radio.readState()).toBe('on');
});
