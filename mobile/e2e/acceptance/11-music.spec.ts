import { expect, test } from '../support/fixtures';
import { startQuickRun } from '../support/steps';

const MAX_DUCK_SEC = 15;

test('11. Music: the volume lowers during a callout and is then restored', async ({ phone }) => {
  await phone.setConditions({ isMusicPlaying: true });
  await phone.setControls({ isOverlayVisible: true });
  const volumeMeter = phone.getByRole('meter', 'Music volume');
  await expect(volumeMeter).toHaveAttribute('aria-valuenow', '100');

  await startQuickRun(phone);
  await phone.advanceSeconds(1);
  await expect(volumeMeter).toHaveAttribute('aria-valuenow', '20');
  expect((await phone.getDevice()).spokenLines).toMatchObject([{ isMusicDucked: true }]);

  // The clock stops at the first silence, because the next callout would duck the music again.
  for (let elapsedSec = 0; elapsedSec < MAX_DUCK_SEC; elapsedSec++) {
    if ((await phone.getDevice()).isMusicDucked) await phone.advanceSeconds(1);
  }
  await expect(volumeMeter).toHaveAttribute('aria-valuenow', '100');
});
