import { createTeam, createUser, getData, getSeededUser } from '../support/api';
import { createEvent, getInstantInHours } from '../support/events';
import { createLeague, generateFixtures } from '../support/leagues';
import { openPath } from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { captureSheet } from '../support/sheets';
import { getButton, getText, test } from '../support/test';

const LONG_NAME = 'Club Atlético Defensores de la Rambla de Punta Sur';

test('schedule of a manager', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('manager'), 'teams');
  await getButton(page, /^Rambla Sur/).click();
  await captureScreen(page, 'events/schedule');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'events/schedule-past');
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await getButton(page, /^Training, /)
    .first()
    .click();
  await captureScreen(page, 'events/detail');
  await page
    .getByRole('heading', { name: /^Yes \d/ })
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'events/detail-replies');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'events/menu');
  await getButton(page, 'Edit event').click();
  await captureScreen(page, 'events/edit');
  await getButton(page, /^Apply changes to/).click();
  await captureScreen(page, 'events/scope-sheet');
  await openPath(page, 'agenda');
  await getButton(page, /^(vs|at) /)
    .first()
    .click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Edit event').click();
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'events/edit-fixture');
});

test('schedule of a new team with long names', async ({ openApp }) => {
  const manager = await createUser('Maximiliano Etcheverry de los Campos');
  const team = await createTeam(manager, LONG_NAME);
  const page = await openApp(manager, `teams/${team.id}`);
  await captureScreen(page, 'events/schedule-empty');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'events/schedule-past-empty');
  await openPath(page, 'agenda');
  await captureScreen(page, 'events/agenda-empty');
  await openPath(page, '');
  await captureScreen(page, 'home/no-events');
  await captureSheet(page, 'events/meet-time-sheet', `teams/${team.id}/new-event`, /^Meet time/);
  await page.getByRole('radio', { name: /^15 min/ }).click();
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await captureScreen(page, 'events/create');
  await page.getByRole('radio', { name: 'Game' }).click();
  await getButton(page, 'Create event').click();
  await captureScreen(page, 'events/create-invalid');

  const event = await createEvent(manager, team.id, {
    title: LONG_NAME,
    location: LONG_NAME,
    startsAt: getInstantInHours(-1),
    endsAt: getInstantInHours(1),
  });
  await captureScreen(await openApp(manager, `events/${event.id}`), 'events/detail-locked');
});

test('an availability request and a cancelled series', async ({ openApp }) => {
  const manager = await createUser('Priya Shah');
  const player = await createUser('Leah Novak');
  const team = await createTeam(manager, 'Marsh Athletic', [player]);
  const otherTeam = await createTeam(player, 'Bow United', [manager]);
  const event = await createEvent(manager, team.id, { weekCount: 3 });
  const page = await openApp(manager, `teams/${otherTeam.id}`);
  await captureScreen(page, 'events/schedule-empty-player');
  const path = `events/${event.id}`;
  await openPath(page, path);
  await getButton(page, /^Send a nudge/).click();
  await getText(page, /^Nudge sent/).waitFor();
  await captureScreen(page, 'events/availability-requested');
  const cancelLabel = 'Cancel this and later ones';
  await captureSheet(page, 'events/cancel-series', path, 'More options', cancelLabel);
  await getButton(page, cancelLabel).click();
  await getText(page, /^This is cancelled/).waitFor();
  await captureScreen(page, 'events/detail-cancelled');
  await openPath(page, `teams/${team.id}`);
  await captureScreen(page, 'events/schedule-cancelled');
});

test('a postponed game', async ({ openApp }) => {
  const manager = await createUser('Priya Shah');
  const teamNames = ['Marsh Athletic', 'Bow United', 'Leyton Lions', 'Clapton Rovers'];
  const league = await createLeague(manager, 'Canal League', teamNames);
  const claimCode = league.entries[0]!.claimCode!;
  const team = await getData(manager.api.POST('/v1/teams/claim', { body: { claimCode } }));
  await generateFixtures(manager, league.id);
  await getData(
    manager.api.POST('/v1/leagues/{league_id}/rounds/{round_number}/postpone', {
      params: { path: { league_id: league.id, round_number: 2 } },
    }),
  );
  const page = await openApp(manager, `teams/${team.id}`);
  await captureScreen(page, 'events/schedule-postponed');
  await getButton(page, /Postponed$/).click();
  await captureScreen(page, 'events/detail-postponed');
});

test('agenda of a player', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'agenda');
  await captureScreen(page, 'events/agenda');
  await page
    .getByRole('radio', { name: /^Maybe/ })
    .nth(1)
    .click();
  await captureScreen(page, 'events/agenda-answered');
  await getButton(page, /^(vs|at) /)
    .first()
    .click();
  await captureScreen(page, 'events/detail-fixture');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add to your calendar').click();
  await captureScreen(page, 'events/calendar-sheet');
  await getButton(page, 'Reset link').click();
  await captureScreen(page, 'events/calendar-reset');
  await getButton(page, 'Reset link').click();
  await getButton(page, 'Copy link').waitFor();
  await captureScreen(page, 'events/calendar-reset-done');
  await getButton(page, 'Close').click();
  // Linking.openURL calls window.open, and rejects if that throws.
  await page.evaluate(() => {
    window.open = url => {
      throw new Error(`no application handles ${url}`);
    };
  });
  await captureSheet(
    page,
    'events/calendar-no-app',
    'agenda',
    'Add to your calendar',
    'Open in calendar app',
  );
});
