import { expect, test } from '../support/fixtures';
import { startQuickRun } from '../support/steps';

test('9. Re-entry: a run resumes after a force-quit with its distance intact', async ({
  phone,
}) => {
  await startQuickRun(phone);
  await phone.advanceToDistance(1250);
  const interruptedRun = await phone.getRun();

  await phone.launchApp();

  await expect(phone.getByLabel(/^Km 1\.2[45]$/)).toBeVisible();
  await phone.advanceToDistance(1550);
  expect(await phone.getRun()).toMatchObject({
    id: interruptedRun.id,
    progress: {
      state: 'running',
      distanceM: expect.closeTo(interruptedRun.progress.distanceM + 300, -1),
    },
  });
});
