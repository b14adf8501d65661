import { DEMO_10K } from '../support/demoRaces';
import { expect, test } from '../support/fixtures';
import { addRace } from '../support/steps';

test('2. Add a race: its route, elevation and aid points show offline', async ({ phone }) => {
  await addRace(phone);

  await phone.setConditions({ isOnline: false });
  await phone.launchApp();
  await phone.pressButton(new RegExp(DEMO_10K.name));

  await expect(phone.getByText(/offline\. Showing the saved course/)).toBeVisible();
  await expect(phone.getByRole('img', 'Course map').locator('path').last()).toBeVisible();
  await expect(
    phone
      .getByLabel(/^Elevation profile/)
      .locator('path')
      .last(),
  ).toBeVisible();
  await expect(phone.getByText('Hardest climb: Signal Hill')).toBeVisible();
  await expect(phone.getByText('3 water stops')).toBeVisible();
  await expect(phone.getByText('Km 2, 5, 7.5')).toBeVisible();
});
