import { listRuns } from '../../api/sdk.gen';
import { DEMO_10K } from '../support/demoRaces';
import { expect, test } from '../support/fixtures';
import { addRace, holdToFinish, signIn, startQuickRun } from '../support/steps';

test('a second phone shows the races, runs, badges and units of the first', async ({
  phone,
  account,
  createPhone,
}) => {
  await phone.openTab('You');
  await phone.getByRole('radio', 'Miles').click();
  await addRace(phone);
  await phone.pressButton('Back');
  await phone.openTab('Home');
  await startQuickRun(phone);
  await phone.advanceToDistance(1770);
  await holdToFinish(phone);
  await phone.pressButton(/^Rename/);
  await phone.fillField('Run name', 'Shakeout');
  await phone.pressButton('Save name');
  await expect
    .poll(async () => (await listRuns(account.apiOptions)).data.runs)
    .toMatchObject([{ title: 'Shakeout' }]);

  const secondPhone = await createPhone();
  await signIn(secondPhone, account);

  await expect(secondPhone.getByText(DEMO_10K.name)).toBeVisible();
  await secondPhone.pressButton(/^Shakeout 1\.1 mi/);
  await expect(secondPhone.getByText('Splits')).toBeVisible();
  await expect(secondPhone.getByText('First run')).toBeVisible();
});
