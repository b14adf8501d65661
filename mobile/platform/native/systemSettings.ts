import { Linking, Platform } from 'react-native';
import { openHealthConnectSettings } from 'react-native-health-connect';

import type { SettingsPage, SystemSettings } from '../device';

const APPLE_HEALTH_URL = 'x-apple-health://';

const ANDROID_INTENT_ACTIONS = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  battery: 'android.settings.BATTERY_SAVER_SETTINGS',
};

async function openAndroidPage(page: SettingsPage): Promise<void> {
  if (page === 'app') return Linking.openSettings();
  if (page === 'health') return openHealthConnectSettings();
  // Some manufacturers omit a page.
  return Linking.sendIntent(ANDROID_INTENT_ACTIONS[page]).catch(() => Linking.openSettings());
}

/** iOS has no public link to a page of Settings other than the app's own. */
function openIosPage(page: SettingsPage): Promise<void> {
  return page === 'health' ? Linking.openURL(APPLE_HEALTH_URL) : Linking.openSettings();
}

export const systemSettings: SystemSettings = {
  openPage: (page) => (Platform.OS === 'android' ? openAndroidPage(page) : openIosPage(page)),
};
