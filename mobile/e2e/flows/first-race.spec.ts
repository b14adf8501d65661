import { getRun, logIn } from '../../api/sdk.gen';
import { buildSignUpRequest, getApiOptions } from '../support/accounts';
import { DEMO_10K } from '../support/demoRaces';
import { expect, test } from '../support/fixtures';
import { openRaceSetup, runToFinishLine, setGoal, signUp, startRace } from '../support/steps';

test('a race goes from sign-up to a summary that the server stores', async ({ createPhone }) => {
  const phone = await createPhone();
  const signUpRequest = buildSignUpRequest();
  await signUp(phone, signUpRequest);
  await openRaceSetup(phone);
  await setGoal(phone, '45:00');
  await phone.setControls({ paceSecPerKm: 255 });
  await startRace(phone);
  const { id } = await phone.getRun();

  await runToFinishLine(phone);

  await expect(phone.getByText(/^2:[23]\d under your goal$/)).toBeVisible();
  await expect(phone.getByLabel('Distance 6.2 mi')).toBeVisible();
  await phone.pressButton('Save run');
  await expect(phone.getByText(DEMO_10K.name)).toBeVisible();

  const { email, password } = signUpRequest;
  const { data: session } = await logIn({ ...getApiOptions(), body: { email, password } });
  await expect
    .poll(async () => (await getRun({ ...getApiOptions(session.accessToken), path: { id } })).data)
    .toMatchObject({
      raceId: DEMO_10K.id,
      state: 'finished',
      distanceM: DEMO_10K.distanceM,
      elapsedTimeSec: expect.closeTo(10 * 255, -1),
      summary: { goalTimeSec: 45 * 60 },
      badgeCodes: expect.arrayContaining(['first_race', 'goal_met']),
      callouts: expect.arrayContaining(
        ['aid', 'hill', 'turn', 'split', 'pace_fast'].map((kind) =>
          expect.objectContaining({ kind }),
        ),
      ),
    });
});
