import { createTeam, createUser, getSeededUser } from '../support/api';
import { createEvent, getInstantInHours } from '../support/events';
import { captureScreen } from '../support/screenshots';
import { getButton, test } from '../support/test';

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
});

test('schedule of a new team with long names', async ({ openApp }) => {
  const manager = await createUser('Maximiliano Etcheverry de los Campos');
  const team = await createTeam(manager, LONG_NAME);
  const page = await openApp(manager, `teams/${team.id}`);
  await captureScreen(page, 'events/schedule-empty');
  await getButton(page, 'Add an event').click();
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await captureScreen(page, 'events/create');

  const event = await createEvent(manager, team.id, {
    title: LONG_NAME,
    location: LONG_NAME,
    startsAt: getInstantInHours(-1),
    endsAt: getInstantInHours(1),
  });
  await captureScreen(await openApp(manager, `events/${event.id}`), 'events/detail-locked');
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
});
