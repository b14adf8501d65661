import * as HealthConnect from 'react-native-health-connect';

import type { HeartRateReading } from '../../engine/tracking';
import { MS_PER_HOUR } from '../../lib/units';
import type { HeartRatePermission, HeartRateSource } from '../heartRate';

const MAX_LOOKBACK_MS = MS_PER_HOUR;
/** Keeps the frequent query for the last minute small. */
const MAX_LOOKBACK_TO_RANGE_RATIO = 5;

type HeartRateRecord = HealthConnect.RecordResult<'HeartRate'>;

async function readAllRecords(fromMs: number, toMs: number): Promise<HeartRateRecord[]> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(fromMs).toISOString(),
    endTime: new Date(toMs).toISOString(),
  } as const;
  const records: HeartRateRecord[] = [];
  let pageToken: string | undefined;
  do {
    const page = await HealthConnect.readRecords('HeartRate', { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** A record is a series of samples, so one that starts before `fromMs` can reach into the range. */
async function getReadings(fromMs: number, toMs: number): Promise<HeartRateReading[]> {
  const lookbackMs = Math.min((toMs - fromMs) * MAX_LOOKBACK_TO_RANGE_RATIO, MAX_LOOKBACK_MS);
  const records = await readAllRecords(fromMs - lookbackMs, toMs);
  return records
    .flatMap(({ samples }) => samples)
    .map(({ time, beatsPerMinute }) => ({
      timestampMs: Date.parse(time),
      heartRateBpm: beatsPerMinute,
    }))
    .filter(({ timestampMs }) => timestampMs >= fromMs && timestampMs <= toMs)
    .sort((a, b) => a.timestampMs - b.timestampMs);
}

export function createHealthConnectSource(): HeartRateSource {
  let isInitialized = false;
  /** Health Connect lists only granted permissions, and stops prompting after two refusals. */
  let hasPrompted = false;

  async function initializeClient(): Promise<boolean> {
    const status = await HealthConnect.getSdkStatus();
    if (status !== HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) return false;
    return HealthConnect.initialize();
  }

  async function getPermission(): Promise<HeartRatePermission> {
    isInitialized ||= await initializeClient();
    if (!isInitialized) return 'unavailable';
    const permissions = await HealthConnect.getGrantedPermissions();
    if (permissions.some(({ recordType }) => recordType === 'HeartRate')) return 'granted';
    return hasPrompted ? 'denied' : 'undetermined';
  }

  async function requestPermission(): Promise<HeartRatePermission> {
    if ((await getPermission()) === 'unavailable') return 'unavailable';
    await HealthConnect.requestPermission([{ accessType: 'read', recordType: 'HeartRate' }]);
    hasPrompted = true;
    const permission = await getPermission();
    if (permission === 'granted') {
      // A separate request, because older Health Connect versions lack this permission.
      await HealthConnect.requestPermission([
        { accessType: 'read', recordType: 'BackgroundAccessPermission' },
      ]);
    }
    return permission;
  }

  return { getPermission, requestPermission, getReadings };
}
