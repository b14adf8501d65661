import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { openRaceSetup, shareRace, startRace } from '../support/steps';

async function runInSquad(phone: Phone, distM: number) {
  await openRaceSetup(phone);
  await shareRace(phone, { joinsSquad: true });
  await startRace(phone);
  await phone.advanceToDistance(distM);
  await phone.pressButton('Run options');
  await phone.pressButton(/^Squad/);
}

test('12. Squad: two runners see each other on the map and exchange cheers', async ({
  createPhone,
}) => {
  const leaderPhone = await createPhone(await createAccount({ displayName: 'Leader' }));
  const chaserPhone = await createPhone(await createAccount({ displayName: 'Chaser' }));
  await runInSquad(leaderPhone, 1500);
  await runInSquad(chaserPhone, 200);

  await expect(leaderPhone.getByRole('img', 'Squad map')).toContainText('Chaser');
  await expect(chaserPhone.getByRole('img', 'Squad map')).toContainText('Leader');

  await leaderPhone.pressButton('Cheer Chaser');
  await chaserPhone.pressButton('Cheer Leader');

  for (const phone of [leaderPhone, chaserPhone]) {
    await phone.pressButton('Back to your run');
    await expect(phone.getByRole('log', 'Messages from supporters')).toContainText('1 cheer');
    await phone.advanceSeconds(45);
  }
  expect(await leaderPhone.getSpokenTexts(/^A cheer from Chaser/)).toHaveLength(1);
  expect(await chaserPhone.getSpokenTexts(/^A cheer from Leader/)).toHaveLength(1);
});
