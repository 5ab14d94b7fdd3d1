import { createTeam, createUser, getSeededUser } from '../support/api';
import { fillField } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';
import { getButton, test } from '../support/test';

test('teams of a new user', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam Okafor'), 'teams');
  await captureScreen(page, 'teams/list-empty');
  await getButton(page, 'Create a team').click();
  await getButton(page, 'Create team').click();
  await captureScreen(page, 'teams/create-invalid');
  await getButton(page, 'Close').click();
  await getButton(page, 'Join a team').click();
  await fillField(page, 'Invite code', 'K7M29QXD');
  await getButton(page, 'Join team').click();
  await captureScreen(page, 'teams/join-refused');
});

test('teams of a player', async ({ openApp }) => {
  await captureScreen(await openApp(await getSeededUser('player'), 'teams'), 'teams/list');
});

test('team with a long name', async ({ openApp }) => {
  const player = await createUser('Maximiliano Alexandre Etcheverry Larrosa');
  const team = await createTeam(
    await createUser('Priya Shah'),
    'Club Social y Deportivo Veteranos del Parque Rodó',
    [player],
  );
  const page = await openApp(player, `teams/${team.id}?tab=settings`);
  await captureScreen(page, 'teams/settings-player');
  await getButton(page, 'Report team').click();
  await captureScreen(page, 'teams/report');
});

test('team of a manager', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('manager'), 'teams');
  await getButton(page, /^Rambla Sur/).click();
  await page.getByRole('tab', { name: 'Members' }).click();
  await captureScreen(page, 'teams/members');
  await getButton(page, /^Manage /)
    .nth(1)
    .click();
  await captureScreen(page, 'teams/member-menu');
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'teams/settings');
  await getButton(page, 'Edit team').click();
  await captureScreen(page, 'teams/edit');
});
