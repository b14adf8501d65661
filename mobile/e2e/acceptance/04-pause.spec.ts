import { expect, test } from '../support/fixtures';
import { startQuickRun } from '../support/steps';

test('4. Pause: standing for 2 min pauses a Quick Run and adds under 10 m', async ({ phone }) => {
  // With GPS noise, a standing runner's position drifts.
  await phone.setControls({ gps: 'good' });
  await startQuickRun(phone);
  await phone.advanceToDistance(300);
  const { progress: beforeStop } = await phone.getRun();
  expect(beforeStop.distanceM).toBeGreaterThan(280);

  await phone.setControls({ gait: 'stop' });
  await phone.advanceSeconds(120);

  await expect(phone.getByText('Resumes when you move')).toBeVisible();
  const { progress: afterStop } = await phone.getRun();
  expect(afterStop.state).toBe('paused');
  expect(Math.abs(afterStop.distanceM - beforeStop.distanceM)).toBeLessThan(10);
});
