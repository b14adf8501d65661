import { expect, test } from '../support/fixtures';

test('the catalog list follows a search that is typed key by key', async ({ phone }) => {
  await phone.openTab('Races');
  const searchField = phone.getByLabel('Search by race or city');

  for (const city of ['Boston', 'Chicago', 'Houston', 'Honolulu']) {
    await searchField.clear();
    await searchField.pressSequentially(`${city} Marathon`);
    await expect(phone.getByRole('button', new RegExp(`^${city} Marathon,`))).toBeInViewport();
  }
});
