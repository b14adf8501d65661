import { listSamples } from '../../api/sdk.gen';
import { expect, test } from '../support/fixtures';
import { holdToFinish, startQuickRun } from '../support/steps';

test('10. Delete run: it leaves History, and its track leaves the server', async ({
  phone,
  account,
}) => {
  await startQuickRun(phone);
  await phone.advanceToDistance(500);
  const { id } = await phone.getRun();
  await holdToFinish(phone);
  await phone.pressButton('Save run');
  const fetchTrack = () =>
    listSamples({ ...account.apiOptions, path: { id }, throwOnError: false });
  await expect.poll(async () => (await fetchTrack()).data?.length).toBeGreaterThan(100);

  await phone.holdButton(/0\.5 km/, phone.getByRole('dialog'));
  await phone.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await phone.pressButton('Delete run');

  await expect(phone.getByText('Your runs will land here')).toBeVisible();
  await expect.poll(async () => (await fetchTrack()).error?.error.code).toBe('run_deleted');
});
