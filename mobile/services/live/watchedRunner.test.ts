import { buildPosition, buildSnapshot } from '../../test/fixtures/live';
import { advanceSnapshot, applyPosition, applySnapshot } from './watchedRunner';

const { serverTimeMs } = buildSnapshot();

describe('a watched runner', () => {
  it.each(['finished', 'ended'] as const)('ignores a position once the state is %s', (state) => {
    const runner = applySnapshot(undefined, buildSnapshot({ state }), serverTimeMs);

    expect(applyPosition(runner, buildPosition({ distanceM: 1 }), serverTimeMs)).toBe(runner);
  });

  it('is stopped when a position says so', () => {
    const runner = applySnapshot(undefined, buildSnapshot(), serverTimeMs);

    const { snapshot } = applyPosition(runner, buildPosition({ isStopped: true }), serverTimeMs);

    expect(snapshot.state).toBe('stopped');
  });

  describe('after a position that the server has not stored yet', () => {
    const position = buildPosition({ distanceM: 9000, receivedAtMs: serverTimeMs + 2000 });
    const initialRunner = applySnapshot(undefined, buildSnapshot(), serverTimeMs);
    const runner = applyPosition(initialRunner, position, serverTimeMs);

    it('does not move back to the position of a snapshot', () => {
      const { snapshot } = applySnapshot(runner, buildSnapshot(), serverTimeMs);

      expect(snapshot.position?.distanceM).toBe(9000);
    });

    it('loses the position when sharing ends', () => {
      const endedSnapshot = buildSnapshot({ state: 'ended', position: null });

      expect(applySnapshot(runner, endedSnapshot, serverTimeMs).snapshot).toBe(endedSnapshot);
    });
  });

  it('is not stale on a phone whose clock is an hour fast', () => {
    const phoneTimeMs = serverTimeMs + 3_600_000;
    const { snapshot, clockOffsetMs } = applySnapshot(undefined, buildSnapshot(), phoneTimeMs);

    expect(advanceSnapshot(snapshot, phoneTimeMs + clockOffsetMs).state).toBe('running');
  });

  it.each([
    ['running', 'stale'],
    ['finished', 'finished'],
  ] as const)('goes from %s to %s after 61 s of silence', (state, expectedState) => {
    expect(advanceSnapshot(buildSnapshot({ state }), serverTimeMs + 61_000).state).toBe(
      expectedState,
    );
  });
});
