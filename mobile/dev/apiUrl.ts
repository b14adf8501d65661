import Constants from 'expo-constants';

const API_PORT = 3000;

/** By default, the dev server runs on the machine that serves the bundle. */
export function getApiUrl(): string {
  const bundleHost =
    Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname ?? 'localhost';
  return process.env.EXPO_PUBLIC_API_URL || `http://${bundleHost}:${API_PORT}`;
}
