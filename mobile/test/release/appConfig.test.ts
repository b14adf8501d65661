import { runExpo } from './runExpo';

const INTROSPECT_ARGUMENTS = ['config', '--type', 'introspect', '--json'];

const { ios, android } = JSON.parse(runExpo(INTROSPECT_ARGUMENTS))._internal.modResults;

describe('iOS', () => {
  it.each(['audio', 'location'])('has the background mode %s', (mode) => {
    expect(ios.infoPlist.UIBackgroundModes).toContain(mode);
  });

  it.each([
    'NSHealthShareUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ])('has its own text for %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Milecall /);
  });

  it('has the entitlements for HealthKit and Sign in with Apple', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.healthkit': true,
    });
  });

  it('opens milecall:// links', () => {
    const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes).toContain('milecall');
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;

  it('requests exactly the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs, and crashes on the first location without it.
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'health.READ_HEART_RATE',
    ]);
  });

  it.each([
    ['AsyncStorage_db_size_in_MB', '64'],
    ['android.minSdkVersion', '26'],
  ])('sets the Gradle property %s to %s', (key, value) => {
    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value });
  });

  it('opens milecall:// links', () => {
    const [activity] = manifest.application[0].activity;
    const intentData = activity['intent-filter'].flatMap((filter) => filter.data ?? []);

    expect(intentData).toContainEqual({ $: { 'android:scheme': 'milecall' } });
  });
});

it('fails a release build that has no server address', () => {
  const environment = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: '' };

  expect(() => runExpo(INTROSPECT_ARGUMENTS, environment)).toThrow('EXPO_PUBLIC_API_URL');
});
