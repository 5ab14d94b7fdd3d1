import { createTeam, createUser, listMail } from '../support/api';
import { createEvent } from '../support/events';
import { expect, getButton, getText, test } from '../support/test';

test('acceptance 5: availability counts update', async ({ openApp }) => {
  const manager = await createUser('Priya Shah');
  const firstPlayer = await createUser('Leah Novak');
  const secondPlayer = await createUser('Tom Reid');
  const team = await createTeam(manager, 'Dalston City', [firstPlayer, secondPlayer]);
  await createEvent(manager, team.id);
  const managerPage = await openApp(manager, `teams/${team.id}`);

  await managerPage.getByRole('radio', { name: 'Yes 0' }).click();
  await (await openApp(firstPlayer)).getByRole('radio', { name: 'Yes' }).click();
  await (await openApp(secondPlayer)).getByRole('radio', { name: 'No' }).click();

  for (const name of ['Yes 2', 'No 1', 'Maybe 0']) {
    await expect(managerPage.getByRole('radio', { name })).toBeVisible();
  }
});

test('a manager creates weekly training and cancels its later weeks', async ({ openApp }) => {
  const manager = await createUser('Priya Shah');
  const player = await createUser('Leah Novak');
  const team = await createTeam(manager, 'Dalston City', [player]);
  const page = await openApp(manager, `teams/${team.id}`);

  await getButton(page, 'Add an event').click();
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await getButton(page, 'Create event').click();
  await getButton(page, /^Training, /)
    .nth(1)
    .click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Cancel this and later ones').click();
  await getButton(
    page.getByLabel('Cancel this and all later weeks?'),
    'Cancel this and later ones',
  ).click();

  await expect(getText(page, 'This is cancelled')).toBeVisible();
  await expect
    .poll(async () => (await listMail(player.email)).map(mail => mail.subject))
    .toContain('Cancelled: Training · Dalston City, and 8 more');
});
