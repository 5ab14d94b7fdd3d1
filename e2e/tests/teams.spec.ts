import { advanceClock, createTeam, createUser, getData } from '../support/api';
import { expect, getButton, getText, test } from '../support/test';

const DAY_SECONDS = 24 * 60 * 60;

test('acceptance 3: an existing user joins a team', async ({ openApp }) => {
  const manager = await createUser('Priya Shah');
  const playerName = `Noor ${manager.userId.slice(0, 8)}`;
  const team = await createTeam(manager, 'Dalston City');
  const playerPage = await openApp(await createUser(playerName), 'teams');
  const managerPage = await openApp(manager, `teams/${team.id}?tab=members`);

  await getButton(managerPage, 'Invite players').click();
  await managerPage.getByLabel('Search by name or email').fill(playerName);
  await getButton(managerPage, `Invite ${playerName}`).click();
  await getButton(playerPage, 'Join Dalston City').click();
  await getButton(managerPage, 'Back').click();

  await expect(getText(managerPage, 'Montevideo · 2 players')).toBeVisible();
  await expect(getText(managerPage, playerName)).toHaveCount(1);
});

test('acceptance 4: an expired code is refused', async ({ openApp }) => {
  const team = await createTeam(await createUser('Priya Shah'), 'Dalston City');
  const player = await createUser('Leah Novak');
  await advanceClock(8 * DAY_SECONDS);
  const page = await openApp(player, 'teams');

  await getButton(page, 'Join a team').click();
  await page.getByLabel('Invite code').fill(team.inviteCode!);
  await getButton(page, 'Join team').click();

  await expect(getText(page, 'Invite expired')).toBeVisible();
  expect((await getData(player.api.GET('/v1/me/teams'))).items).toEqual([]);
});

test('a new member appears in an open member list', async ({ openApp }) => {
  const manager = await createUser('Priya Shah');
  const team = await createTeam(manager, 'Dalston City');
  const page = await openApp(manager, `teams/${team.id}?tab=members`);
  await expect(getText(page, 'Priya Shah')).toBeVisible();

  const player = await createUser('Leah Novak');
  await getData(player.api.POST('/v1/teams/join', { body: { inviteCode: team.inviteCode! } }));

  await expect(getText(page, 'Leah Novak')).toBeVisible();
});
