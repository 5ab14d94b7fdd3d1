import { advanceClock, createTeam, createUser, getSeededUser } from '../support/api';
import { HOUR_SECONDS } from '../support/events';
import { fillField } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';
import { captureSheet } from '../support/sheets';
import { getButton, getText, test } from '../support/test';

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
  const team = await createTeam(await createUser('Priya Shah'), 'Marsh Athletic');
  await fillField(page, 'Invite code', team.inviteCode!);
  await getButton(page, 'Join team').click();
  await getText(page, "You've joined").waitFor();
  await captureScreen(page, 'teams/joined');
  await getButton(page, 'Back').click();
  await getButton(page, 'Ask to join Atlético Cordón').click();
  await getText(page, 'Request sent').waitFor();
  await captureScreen(page, 'teams/request-sent');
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

test('a sole manager invites players and tries to step down', async ({ openApp }) => {
  const manager = await createUser('Priya Acuña');
  const team = await createTeam(manager, 'Marsh Athletic');
  const page = await openApp(manager, `teams/${team.id}/invite`);
  await createUser('Priya Acuña Larrosa');
  await createUser('Priya Acuña Viera');
  await fillField(page, 'Search by name or email', 'priya acuna');
  await getButton(page, 'Invite Priya Acuña Viera').first().click();
  await getText(page, 'Invited').waitFor();
  await captureScreen(page, 'teams/invite-results');
  const path = `teams/${team.id}?tab=members`;
  await captureSheet(page, 'teams/step-down', path, /^Manage /, 'Step down as manager');
  await getButton(page, 'Step down as manager').click();
  await getText(page, 'A team needs a manager').waitFor();
  await captureScreen(page, 'teams/last-manager');
});

test('an expired invite code', { tag: '@clock' }, async ({ openApp }) => {
  const manager = await createUser('Priya Shah');
  const team = await createTeam(manager, 'Marsh Athletic');
  await advanceClock(8 * 24 * HOUR_SECONDS);
  await captureScreen(
    await openApp(manager, `teams/${team.id}?tab=settings`),
    'teams/code-expired',
  );
});
