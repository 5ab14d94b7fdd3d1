import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { LeagueEntry } from '@data/queries/leagueEntries';
import { createDeferred } from '@test/deferred';
import { BOW, buildLeagueEntry } from '@test/factories/leagues';
import { confirmAction, fillField, pressButton } from '@test/interactions';
import { createLeagueApi } from '@test/leagueApi';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

for (const path of ['teams', 'add-teams', 'teams/team-2/rename']) {
  testQueryStates({ screenPath: `leagues/league-1/${path}`, apiPath: '/v1/leagues/{league_id}' });
}

test('shows the empty state for a league without teams', async () => {
  await renderScreen('leagues/league-1/teams', { api: createLeagueApi({ entries: [] }) });

  expect(await screen.findByText('No teams yet')).toBeOnTheScreen();
});

test('invites a registered team', async () => {
  const api = createLeagueApi({ isAdmin: true, entries: [] });
  api.tables.teamCandidates.push({ ...BOW, cityName: 'London', memberCount: 12 });
  await renderScreen('leagues/league-1/add-teams', { api });

  await pressButton('Invite Bow United');

  await waitFor(() =>
    expect(api.listRequestBodies('post', '/v1/leagues/{league_id}/teams')).toEqual([
      { teamId: 'team-2' },
    ]),
  );
});

test('lists an invited team on the screen that adds teams', async () => {
  const entries = [buildLeagueEntry(BOW, { status: 'pending' })];

  await renderScreen('leagues/league-1/add-teams', {
    api: createLeagueApi({ isAdmin: true, entries }),
  });

  expect(await screen.findByText('Bow United')).toBeOnTheScreen();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('does not offer to add a name that the league already has', async () => {
  await renderScreen('leagues/league-1/add-teams', { api: createLeagueApi({ isAdmin: true }) });

  await fillField('Team name', ' BÓW  united');

  expect(screen.queryByRole('button', { name: /^Add “/ })).not.toBeOnTheScreen();
  expect(await screen.findByText('Bow United')).toBeOnTheScreen();
});

test('keeps the next name that is typed while a team is being added', async () => {
  const api = createLeagueApi({ isAdmin: true, entries: [] });
  const response = createDeferred<LeagueEntry>();
  api.setHandler('post', '/v1/leagues/{league_id}/teams', () => response.promise);
  await renderScreen('leagues/league-1/add-teams', { api });
  await fillField('Team name', 'Bow United');
  await pressButton(/^Add “Bow United”/);

  await fillField('Team name', 'Leyton');
  response.resolve(buildLeagueEntry(BOW));

  await screen.findByText('Bow United added');
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Leyton');
});

test.each([
  ['Withdraw, keep results', true],
  ['Withdraw, strike out results', false],
])('"%s" sends keepResults %s', async (label, keepResults) => {
  const { api } = await renderScreen('leagues/league-1/teams', {
    api: createLeagueApi({ isAdmin: true }),
  });

  await pressButton('Bow United options');
  await confirmAction(label, 'Withdraw Bow United?');

  await waitFor(() =>
    expect(
      api.listRequestBodies('post', '/v1/leagues/{league_id}/teams/{team_id}/withdraw'),
    ).toEqual([{ keepResults }]),
  );
});

test("shares an unclaimed team's code", async () => {
  const api = createLeagueApi({
    isAdmin: true,
    entries: [buildLeagueEntry(BOW, { claimCode: 'K7M29QXD' })],
  });
  const { services } = await renderScreen('leagues/league-1/teams', { api });

  await pressButton('Bow United options');
  await pressButton(/^Share claim code/);

  await waitFor(() =>
    expect(services.shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining('K7M29QXD')),
  );
});

test('renames an unclaimed team', async () => {
  const { api } = await renderScreen('leagues/league-1/teams/team-2/rename', {
    api: createLeagueApi({ isAdmin: true }),
  });

  await userEvent.type(await screen.findByLabelText('Team name'), ' B');
  await pressButton('Save');

  await waitFor(() =>
    expect(api.listRequestBodies('put', '/v1/leagues/{league_id}/teams/{team_id}/name')).toEqual([
      { name: 'Bow United B' },
    ]),
  );
});

test('explains a claim code that matches no team', async () => {
  const api = createLeagueApi();
  api.setError('post', '/v1/teams/claim', { status: 404, code: 'claim_code_not_found' });
  await renderScreen('claim/K7M29QXD', { api });

  await pressButton('Claim team');

  expect(await screen.findByText(/doesn't match a team/)).toBeOnTheScreen();
});
