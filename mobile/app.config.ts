// Expo compiles only this file; tsx lets it import another TypeScript module.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

import { parseApiUrl, parseMapboxToken } from './lib/environment';

/** Android's default of 6 MB leaves little room for runs that wait for a connection. */
const ASYNC_STORAGE_SIZE_MB = 64;
const RELEASE_PROFILES = ['preview', 'production'];

/** Extends app.json, and fails a build whose settings would stop the app at launch. */
export default function extendConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  parseMapboxToken(process.env.EXPO_PUBLIC_MAPBOX_TOKEN);
  if (RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE ?? '')) {
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  }

  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}
