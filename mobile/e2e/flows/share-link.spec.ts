import { buildSignUpRequest } from '../support/accounts';
import { DEMO_10K } from '../support/demoRaces';
import { expect, test } from '../support/fixtures';
import { openRaceSetup, shareRace, signUp, startRace } from '../support/steps';

test('a share link sent before the race survives sign-up and goes live at the start', async ({
  phone: runnerPhone,
  createPhone,
}) => {
  await openRaceSetup(runnerPhone);
  await shareRace(runnerPhone);
  await runnerPhone.pressButton('Share');
  const { sharedTexts } = await runnerPhone.getDevice();
  const linkPath = /\/live\/[\w-]+/.exec(sharedTexts.join())?.[0];
  expect(linkPath).toBeDefined();

  const spectatorPhone = await createPhone();
  await spectatorPhone.launchApp(linkPath);
  await expect(spectatorPhone.getByText(/to follow your runner live/)).toBeVisible();
  await signUp(spectatorPhone, buildSignUpRequest({ displayName: 'Mom' }));

  await expect(spectatorPhone.getByText(new RegExp(DEMO_10K.name))).toBeVisible();
  await expect(spectatorPhone.getByText('Not started')).toBeVisible();

  await startRace(runnerPhone);
  await runnerPhone.advanceToDistance(890);
  await expect(spectatorPhone.getByLabel(/^Miles 0\.5\d/)).toBeVisible();
});
