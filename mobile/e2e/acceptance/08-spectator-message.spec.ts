import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { followRunner, openRaceSetup, shareRace, startRace } from '../support/steps';

test('8. Spectator message: the runner sees "Go!" and hears it within 45 s', async ({
  phone: runnerPhone,
  createPhone,
}) => {
  const spectatorPhone = await createPhone(await createAccount({ displayName: 'Mom' }));
  await openRaceSetup(runnerPhone);
  const shareCode = await shareRace(runnerPhone);
  await startRace(runnerPhone);
  await followRunner(spectatorPhone, shareCode);

  await spectatorPhone.fillField('Message', 'Go!');
  await spectatorPhone.pressButton('Send message');

  await expect(runnerPhone.getByRole('log', 'Messages from supporters')).toContainText('Go!');
  await runnerPhone.advanceSeconds(45);
  expect(await runnerPhone.getSpokenTexts(/^From Mom: Go!/)).toHaveLength(1);
  await expect(spectatorPhone.getByRole('status')).toContainText('Spoken');
});
