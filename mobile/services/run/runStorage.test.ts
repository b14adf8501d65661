import { recordOfflineRace, type StorageSnapshot } from '../../dev/bench/recordOfflineRace';
import { buildTenMarathons } from '../../test/fixtures/marathon';

const ANDROID_MAX_TOTAL_BYTES = 6_000_000;
const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const HOUR_SEC = 3600;

describe('the storage of a six-hour offline run beside 10 cached marathons', () => {
  let hourOne: StorageSnapshot;
  let hourFive: StorageSnapshot;
  let hourSix: StorageSnapshot;

  beforeAll(async () => {
    const elapsedTimesSec = [HOUR_SEC, 5 * HOUR_SEC, 6 * HOUR_SEC];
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
