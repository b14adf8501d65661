import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import type { HeartRatePermission, HeartRateSource } from '../heartRate';

const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const NO_LIMIT = 0;

/** HealthKit hides a refusal to read: an answered prompt counts as granted and yields no samples. */
async function getPermission(): Promise<HeartRatePermission> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = await getRequestStatusForAuthorization({ toRead: [HEART_RATE_TYPE] });
  return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
}

export const healthKitSource: HeartRateSource = {
  getPermission,

  async requestPermission() {
    await requestAuthorization({ toRead: [HEART_RATE_TYPE] });
    return getPermission();
  },

  async getReadings(fromMs, toMs) {
    const samples = await queryQuantitySamples(HEART_RATE_TYPE, {
      filter: {
        date: { startDate: new Date(fromMs), endDate: new Date(toMs), strictStartDate: true },
      },
      unit: 'count/min',
      ascending: true,
      limit: NO_LIMIT,
    });
    return samples.map(({ startDate, quantity }) => ({
      timestampMs: startDate.getTime(),
      heartRateBpm: Math.round(quantity),
    }));
  },
};
