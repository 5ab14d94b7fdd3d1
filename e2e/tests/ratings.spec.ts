import { advanceClock, createUser, getData } from '../support/api';
import { createStartedFixture, saveResult } from '../support/ratings';
import { expect, getButton, getText, test } from '../support/test';

const OSLO_ID = 3143244;
const HOUR_SECONDS = 3600;

test('acceptance 10: rating needs a shared match', async ({ openApp }) => {
  const stranger = await createUser('Leah Novak');

  const page = await openApp(await createUser('Sam Okafor'), `players/${stranger.userId}`);

  await expect(getButton(page, 'Rate')).toBeDisabled();
  await expect(
    getText(page, 'You can rate Leah once you have played in the same league game.'),
  ).toBeVisible();
});

test('a result and ratings by three players lead to a rank', async ({ openApp }) => {
  const ratee = await createUser('Jonas Berg', { cityId: OSLO_ID });
  const [rater, teammate, opponent] = await Promise.all([
    createUser('Sam Okafor'),
    createUser('Tom Reid'),
    createUser('Idris Bello'),
  ]);
  const fixture = await createStartedFixture({
    'Cerro Norte': [teammate, ratee],
    'La Teja': [opponent, rater],
  });
  const page = await openApp(rater);

  await saveResult(fixture);
  await getButton(page, /^Rate the players/).click();
  await expect(getText(page, '12 days left')).toBeVisible();
  await page.getByRole('radio', { name: 'Cerro Norte' }).click();
  await getButton(page, 'Jonas Berg, not rated').click();
  await page.getByRole('radio', { name: '10, Perfect' }).click();
  await getButton(page, 'Send 1 rating').click();
  await expect(getText(page, 'Rating sent')).toBeVisible();
  await expect(getButton(page, /^Rate the players/)).toBeHidden();
  for (const { api } of [teammate, opponent]) {
    const params = { path: { fixture_id: fixture.fixtureId, ratee_id: ratee.userId } };
    await getData(
      api.PUT('/v1/fixtures/{fixture_id}/ratings/{ratee_id}', { params, body: { score: 10 } }),
    );
  }
  // An earlier test may have left a snapshot that is fresh at one of these two times.
  await advanceClock(2 * HOUR_SECONDS);
  await advanceClock(2 * HOUR_SECONDS);

  const rateePage = await openApp(ratee, 'me');
  await getButton(rateePage, 'Rankings').click();
  await rateePage.getByRole('radio', { name: 'Oslo' }).click();
  await expect(getButton(rateePage, 'Rank 1, Jonas Berg, score 7.5, new this week')).toBeVisible();
});

test('scores picked offline survive a restart and are sent later', async ({ openApp }) => {
  const [rater, ratee] = await Promise.all([createUser('Sam Okafor'), createUser('Tom Reid')]);
  const fixture = await createStartedFixture(
    { 'Cerro Norte': [rater], 'La Teja': [ratee] },
    { absentPlayers: [rater] },
  );
  await saveResult(fixture);
  const page = await openApp(rater, `fixtures/${fixture.fixtureId}/rate`);
  await getButton(page, 'I played').click();
  await getButton(page, 'Add me to the sheet').click();
  await getButton(page, 'Tom Reid, not rated').waitFor();

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: '8, Very good' }).click();
  await getButton(page, 'Send 1 rating').click();
  await expect(getText(page, /^You're offline/)).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('cornerflag.queries')?.includes('"draft"'));
  await page.context().setOffline(false);
  await page.goto(`/fixtures/${fixture.fixtureId}/rate`);
  await getButton(page, 'Send 1 rating').click();

  await expect(getText(page, 'Rating sent')).toBeVisible();
});
