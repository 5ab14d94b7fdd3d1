import { createUser, getSeededUser } from '../support/api';
import { captureScreen } from '../support/screenshots';
import { getButton, test } from '../support/test';

test('teams of a new user', async ({ openApp }) => {
  await captureScreen(await openApp(null), 'teams/sign-in');
  const page = await openApp(await createUser('Sam Okafor'), 'teams');
  await captureScreen(page, 'teams/list-empty');
  await getButton(page, 'Create a team').click();
  await getButton(page, 'Create team').click();
  await captureScreen(page, 'teams/create-invalid');
  await getButton(page, /^City/).click();
  await page.getByLabel('Search cities').fill('cologne');
  await captureScreen(page, 'teams/city-sheet');
});

test('team of a manager', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('manager'), 'teams');
  await getButton(page, /^Rambla Sur/).click();
  await page.getByRole('tab', { name: 'Members' }).click();
  await captureScreen(page, 'teams/members');
});
