import type { Platform } from '../../platform';
import type { PermissionStatus } from '../../platform/common';
import type { BatteryStatus } from '../../platform/device';
import type { HeartRatePermission } from '../../platform/heartRate';
import type { LocationPermission } from '../../platform/location';
import type { RecognitionSupport } from '../../platform/speech';

const UNKNOWN_BATTERY_STATUS: BatteryStatus = {
  level: null,
  isCharging: false,
  isLowPowerMode: false,
};

export interface Readiness {
  location: LocationPermission;
  microphone: PermissionStatus;
  recognition: RecognitionSupport;
  heartRate: HeartRatePermission;
  hasHeadphones: boolean;
  battery: BatteryStatus;
}

export type ReadinessItem =
  'location' | 'microphone' | 'recognition' | 'heartRate' | 'headphones' | 'battery';

/** `buttons` offers fixed questions where speech cannot be recognized on the device. */
export type TalkBackMode = 'microphone' | 'buttons' | 'hidden';

/** A check that fails counts as not ready, and does not affect the others. */
export async function readReadiness(platform: Platform): Promise<Readiness> {
  const [location, microphone, recognition, heartRate, hasHeadphones, battery] = await Promise.all([
    platform.location.getPermission().catch(() => 'undetermined' as const),
    platform.recognizer.getMicrophonePermission().catch(() => 'undetermined' as const),
    platform.recognizer.getSupport().catch(() => 'unsupported' as const),
    platform.heartRate.getPermission().catch(() => 'unavailable' as const),
    platform.audio.hasHeadphones().catch(() => false),
    platform.battery.getStatus().catch(() => UNKNOWN_BATTERY_STATUS),
  ]);
  return { location, microphone, recognition, heartRate, hasHeadphones, battery };
}

/** `foreground` tracks a run that starts on screen; only a background relaunch needs `always`. */
export function canStartRun({ location }: Readiness): boolean {
  return location === 'always' || location === 'foreground';
}

export function getTalkBackMode({ microphone, recognition }: Readiness): TalkBackMode {
  if (recognition !== 'supported') return 'buttons';
  return microphone === 'denied' ? 'hidden' : 'microphone';
}

async function fixLocation({ location, systemSettings }: Platform): Promise<void> {
  const permission = await location.getPermission();
  if (permission === 'disabled') return systemSettings.openPage('location');
  const newPermission = await location.requestPermission();
  if (newPermission === permission && permission !== 'always') await systemSettings.openPage('app');
}

/** Shows the system's prompt for `item` if it still has one, and otherwise opens its settings. */
export async function fixReadinessItem(platform: Platform, item: ReadinessItem): Promise<unknown> {
  const { heartRate, recognizer, systemSettings } = platform;
  switch (item) {
    case 'location':
      return fixLocation(platform);
    case 'microphone':
      return (await recognizer.getMicrophonePermission()) === 'undetermined'
        ? recognizer.requestMicrophonePermission()
        : systemSettings.openPage('app');
    case 'recognition':
      return recognizer.downloadModel();
    case 'heartRate':
      return (await heartRate.getPermission()) === 'undetermined'
        ? heartRate.requestPermission()
        : systemSettings.openPage('health');
    case 'headphones':
      return systemSettings.openPage('bluetooth');
    case 'battery':
      return systemSettings.openPage('battery');
  }
}
