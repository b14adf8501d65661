import { listRuns, listSamples } from '../../api/sdk.gen';
import { DEMO_10K } from '../support/demoRaces';
import { expect, test } from '../support/fixtures';
import { addRace, runToFinishLine, startRace } from '../support/steps';

test('a race that is opened, started and finished offline syncs later', async ({
  phone,
  account,
}) => {
  const fetchRuns = async () => (await listRuns(account.apiOptions)).data.runs;
  await addRace(phone);
  await phone.setConditions({ isOnline: false });
  await phone.launchApp();

  await phone.pressButton(new RegExp(DEMO_10K.name));
  await phone.pressButton('Set up race');
  await startRace(phone);
  const { id } = await phone.getRun();
  await runToFinishLine(phone);

  await expect(phone.getByText(/^Kept on this phone/)).toBeVisible();
  expect(await phone.getSpokenTexts(/Signal Hill/)).not.toEqual([]);
  expect(await fetchRuns()).toEqual([]);

  await phone.launchApp();
  await phone.setConditions({ isOnline: true });

  await expect
    .poll(fetchRuns)
    .toMatchObject([{ id, state: 'finished', distanceM: DEMO_10K.distanceM }]);
  await expect(async () => {
    const { data: samples } = await listSamples({ ...account.apiOptions, path: { id } });
    const sampledKilometers = new Set(samples.map(({ distanceM }) => Math.round(distanceM / 1000)));
    expect([...sampledKilometers]).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  }).toPass();
});
