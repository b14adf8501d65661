import * as HealthKit from '@kingstinct/react-native-healthkit';

import { healthKitSource } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
}));

const { shouldRequest, unnecessary } = HealthKit.AuthorizationRequestStatus;

it.each([
  ['unavailable', 'without a health store', false, shouldRequest],
  ['undetermined', 'before the prompt', true, shouldRequest],
  ['granted', 'after the prompt', true, unnecessary],
])('reports permission %s %s', async (expected, _condition, isAvailable, requestStatus) => {
  HealthKit.isHealthDataAvailable.mockReturnValue(isAvailable);
  HealthKit.getRequestStatusForAuthorization.mockResolvedValue(requestStatus);

  expect(await healthKitSource.getPermission()).toBe(expected);
});

it('reads whole beats per minute with the time of measurement', async () => {
  HealthKit.queryQuantitySamples.mockResolvedValue([
    { startDate: new Date(5000), quantity: 151.6 },
  ]);

  const readings = await healthKitSource.getReadings(0, 60_000);

  expect(readings).toEqual([{ timestampMs: 5000, heartRateBpm: 152 }]);
  expect(HealthKit.queryQuantitySamples.mock.lastCall[1]).toMatchObject({
    unit: 'count/min',
    ascending: true,
  });
});
