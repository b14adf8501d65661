import { buildSignUpRequest } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { signUp } from '../support/steps';

test('1. Empty state: Home asks a new account for its first race and shows no runs', async ({
  createPhone,
}) => {
  const phone = await createPhone();

  await signUp(phone, buildSignUpRequest());

  await expect(phone.getByText('Add your first race')).toBeVisible();
  await expect(phone.getByText('No runs yet')).toBeVisible();
});
