import { Linking, Platform } from 'react-native';

import { systemSettings } from './systemSettings';

jest.mock('react-native', () => ({
  Platform: {},
  Linking: { openSettings: jest.fn(), sendIntent: jest.fn() },
}));
jest.mock('react-native-health-connect', () => ({}));

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
});

it('opens the system page on Android', async () => {
  Linking.sendIntent.mockResolvedValue();

  await systemSettings.openPage('bluetooth');

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

it.each(['android', 'ios'])('opens the app page when %s has no such page', async (os) => {
  Platform.OS = os;
  Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

  await systemSettings.openPage('battery');

  expect(Linking.openSettings).toHaveBeenCalled();
});
