import { recordOfflineRace, type StorageSnapshot } from '../../dev/bench/recordOfflineRace';
import { SEC_PER_HOUR } from '../../lib/units';
import { buildTenMarathons } from '../../test/fixtures/marathon';
import { LONG_TEST_TIMEOUT_MS } from '../../test/longTimeout';

const ANDROID_MAX_TOTAL_BYTES = 6_000_000;
const ANDROID_MAX_VALUE_BYTES = 2_000_000;

jest.setTimeout(LONG_TEST_TIMEOUT_MS);

describe('the storage of a six-hour offline run beside 10 cached marathons', () => {
  let hourOne: StorageSnapshot;
  let hourFive: StorageSnapshot;
  let hourSix: StorageSnapshot;

  beforeAll(async () => {
    const elapsedTimesSec = [SEC_PER_HOUR, 5 * SEC_PER_HOUR, 6 * SEC_PER_HOUR];
    const snapshots = await recordOfflineRace(buildTenMarathons(), elapsedTimesSec);
    [hourOne, hourFive, hourSix] = [snapshots[0]!, snapshots[1]!, snapshots[2]!];
  });

  it("fits Android's total limit", () => {
    expect(hourSix.storedBytes).toBeLessThan(ANDROID_MAX_TOTAL_BYTES);
  });

  it("fits Android's limit for one value", () => {
    const valueSizesBytes = hourSix.items.map(([, value]) => Buffer.byteLength(value));

    expect(Math.max(...valueSizesBytes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  });

  it('writes about as much in the sixth hour as in the first', () => {
    const sixthHourBytes = hourSix.writtenBytes - hourFive.writtenBytes;

    expect(sixthHourBytes / hourOne.writtenBytes).toBeLessThan(1.25);
  });
});
