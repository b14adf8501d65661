import * as HealthConnect from 'react-native-health-connect';

import { createHealthConnectSource } from './healthConnect';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const { SDK_AVAILABLE, SDK_UNAVAILABLE } = HealthConnect.SdkAvailabilityStatus;

function buildRecord(...timestampsMs) {
  const samples = timestampsMs.map((timestampMs) => ({
    time: new Date(timestampMs).toISOString(),
    beatsPerMinute: 150,
  }));
  return { samples };
}

async function readTimestamps(fromMs, toMs) {
  const readings = await createHealthConnectSource().getReadings(fromMs, toMs);
  return readings.map(({ timestampMs }) => timestampMs);
}

beforeEach(() => {
  jest.resetAllMocks();
  HealthConnect.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  HealthConnect.getGrantedPermissions.mockResolvedValue([]);
});

it('is unavailable without Health Connect', async () => {
  HealthConnect.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE);

  expect(await createHealthConnectSource().requestPermission()).toBe('unavailable');
});

it('is denied only after a refused prompt', async () => {
  const source = createHealthConnectSource();

  expect(await source.getPermission()).toBe('undetermined');
  expect(await source.requestPermission()).toBe('denied');
});

it('requests background access once heart rate is granted', async () => {
  const grantedPermissions = [];
  HealthConnect.getGrantedPermissions.mockResolvedValue(grantedPermissions);
  HealthConnect.requestPermission.mockImplementation(async (permissions) =>
    grantedPermissions.push(...permissions),
  );

  expect(await createHealthConnectSource().requestPermission()).toBe('granted');
  expect(grantedPermissions.map(({ recordType }) => recordType)).toEqual([
    'HeartRate',
    'BackgroundAccessPermission',
  ]);
});

it('merges every page in time order', async () => {
  HealthConnect.readRecords.mockImplementation(async (_type, { pageToken }) =>
    pageToken
      ? { records: [buildRecord(2000)] }
      : { records: [buildRecord(1000, 3000)], pageToken: 'next' },
  );

  expect(await readTimestamps(0, 60_000)).toEqual([1000, 2000, 3000]);
});

it('reads the samples in range from a record that starts before fromMs', async () => {
  const record = buildRecord(500_000, 630_000, 700_000);
  HealthConnect.readRecords.mockImplementation(async (_type, { timeRangeFilter }) => ({
    records: timeRangeFilter.startTime <= record.samples[0].time ? [record] : [],
  }));

  expect(await readTimestamps(600_000, 660_000)).toEqual([630_000]);
});
