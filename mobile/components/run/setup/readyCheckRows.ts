import type { HeartRatePermission } from '../../../platform/heartRate';
import type { LocationPermission } from '../../../platform/location';
import type { Readiness, ReadinessItem } from '../../../services/run/readiness';
import type { IconName } from '../../ui';

/** Hours of GPS and speech can take half of a battery. */
const MIN_BATTERY_LEVEL = 0.5;

interface CheckResult {
  status: 'ready' | 'optional' | 'caution' | 'blocked';
  detail: string;
  fix?: { label: string; item: ReadinessItem };
}

export interface ReadyCheckRow extends CheckResult {
  title: string;
  icon: IconName;
}

const LOCATION_RESULTS: Record<LocationPermission, CheckResult> = {
  always: { status: 'ready', detail: 'Always, precise' },
  foreground: {
    status: 'caution',
    detail: 'Choose Always, so tracking can restart in your pocket',
    fix: { label: 'Allow', item: 'location' },
  },
  approximate: {
    status: 'blocked',
    detail: 'Turn on Precise Location to start',
    fix: { label: 'Settings', item: 'location' },
  },
  denied: {
    status: 'blocked',
    detail: 'Needed to start a run',
    fix: { label: 'Settings', item: 'location' },
  },
  disabled: {
    status: 'blocked',
    detail: 'Location is off on this phone',
    fix: { label: 'Turn on', item: 'location' },
  },
  undetermined: {
    status: 'caution',
    detail: 'Measures your run, even while the phone is locked',
    fix: { label: 'Allow', item: 'location' },
  },
};

const HEART_RATE_RESULTS: Record<HeartRatePermission, CheckResult> = {
  granted: { status: 'ready', detail: 'Shown when your watch sends it' },
  undetermined: {
    status: 'optional',
    detail: 'Needs a paired watch',
    fix: { label: 'Connect', item: 'heartRate' },
  },
  denied: {
    status: 'optional',
    detail: 'No access to your watch’s data',
    fix: { label: 'Settings', item: 'heartRate' },
  },
  unavailable: { status: 'optional', detail: 'Not available on this phone' },
};

function checkSpeech({ microphone, recognition }: Readiness): CheckResult {
  if (recognition === 'unsupported') {
    return { status: 'optional', detail: 'Not available, so you ask with buttons' };
  }
  if (recognition === 'model_missing') {
    const fix = { label: 'Download', item: 'recognition' } as const;
    return { status: 'caution', detail: 'Needs the offline English voice pack', fix };
  }
  if (microphone === 'granted') return { status: 'ready', detail: 'Stays on your phone' };
  const fix = {
    label: microphone === 'denied' ? 'Settings' : 'Allow',
    item: 'microphone',
  } as const;
  return { status: 'optional', detail: 'Lets you talk to your coach', fix };
}

function checkHeadphones({ hasHeadphones }: Readiness): CheckResult {
  if (hasHeadphones) return { status: 'ready', detail: 'Connected' };
  const fix = { label: 'Connect', item: 'headphones' } as const;
  return { status: 'caution', detail: 'Not connected', fix };
}

function checkBattery({ battery }: Readiness): CheckResult {
  if (battery.isLowPowerMode) {
    const fix = { label: 'Settings', item: 'battery' } as const;
    return { status: 'caution', detail: 'Power saving can interrupt GPS', fix };
  }
  if (battery.level === null) return { status: 'optional', detail: 'Level unknown' };
  const percentage = `${Math.round(battery.level * 100)}%`;
  if (battery.isCharging) return { status: 'ready', detail: `${percentage}, charging` };
  if (battery.level >= MIN_BATTERY_LEVEL) return { status: 'ready', detail: percentage };
  return { status: 'caution', detail: `${percentage}. Charge up before a long run` };
}

export function getReadyCheckRows(readiness: Readiness): ReadyCheckRow[] {
  return [
    { title: 'Location', icon: 'location', ...LOCATION_RESULTS[readiness.location] },
    { title: 'Microphone and speech', icon: 'mic', ...checkSpeech(readiness) },
    { title: 'Headphones', icon: 'headset', ...checkHeadphones(readiness) },
    { title: 'Heart rate', icon: 'heart', ...HEART_RATE_RESULTS[readiness.heartRate] },
    { title: 'Battery', icon: 'battery-half', ...checkBattery(readiness) },
  ];
}
