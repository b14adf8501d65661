import { createFakeClock } from '../dev/fakes/clock';
import { muteWarnings } from '../test/muteWarnings';
import { createScheduler } from './scheduler';

function createFixture() {
  const clock = createFakeClock(0);
  return { clock, scheduler: createScheduler(clock), callback: jest.fn() };
}

describe('scheduler', () => {
  it('fires a deadline once, when it is due', () => {
    const { clock, scheduler, callback } = createFixture();
    scheduler.setDeadline(1000, callback);

    clock.advanceTime(999);
    expect(callback).not.toHaveBeenCalled();
    clock.advanceTime(1);
    clock.advanceTime(5000);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('fires a deadline from checkDeadlines while timers are suspended', () => {
    const { clock, scheduler, callback } = createFixture();
    clock.suspendTimers();
    scheduler.setDeadline(1000, callback);
    clock.advanceTime(3000);

    scheduler.checkDeadlines();

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('skips a due deadline that an earlier callback cancelled', () => {
    const { clock, scheduler, callback } = createFixture();
    scheduler.setDeadline(1000, () => cancelDeadline());
    const cancelDeadline = scheduler.setDeadline(1000, callback);

    clock.advanceTime(1000);

    expect(callback).not.toHaveBeenCalled();
  });

  it('fires the other deadlines when a callback throws', () => {
    muteWarnings();
    const { clock, scheduler, callback } = createFixture();
    scheduler.setDeadline(1000, () => {
      throw new Error('Native call failed');
    });
    scheduler.setDeadline(1000, callback);

    clock.advanceTime(1000);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('collapses missed intervals into one call and keeps the phase', () => {
    const { clock, scheduler, callback } = createFixture();
    scheduler.setRepeatingDeadline(1000, callback);

    clock.advanceTime(60_400);
    clock.advanceTime(600);

    expect(callback).toHaveBeenCalledTimes(2);
  });

  it('keeps the delay of a deadline when the clock is set back', () => {
    const { clock, scheduler, callback } = createFixture();
    scheduler.setDeadline(1000, callback);

    clock.advanceTime(-60_000);
    clock.advanceTime(1000);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('rejects a promise that exceeds its timeout', async () => {
    const { clock, scheduler } = createFixture();
    const result = scheduler.applyTimeout(new Promise(() => undefined), 500);

    clock.advanceTime(500);

    await expect(result).rejects.toThrow('timeoutMs 500');
  });
});
