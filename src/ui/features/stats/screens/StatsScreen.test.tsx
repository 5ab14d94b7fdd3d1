import { screen } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { EMPTY_MATCH_STATS } from '@test/factories/stats';
import { buildPlayerSummary } from '@test/factories/users';
import { pressButton, selectOption } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'stats', apiPath: '/v1/me/stats' });

test('shows the empty state without activities', async () => {
  const api = createFakeApi();
  api.tables.stats.hasActivities = false;

  await renderScreen('stats', { api });

  expect(await screen.findByText('Your stats start here')).toBeOnTheScreen();
});

test('charts the selected metric', async () => {
  await renderScreen('stats');

  await selectOption('Minutes');

  expect(await screen.findByRole('radio', { name: 'December 2026: 135 minutes' })).toBeChecked();
});

test('shows the value of a pressed bar', async () => {
  await renderScreen('stats');

  await selectOption('January 2027: 0 goals');

  expect(await screen.findByText('January 2027: 0 goals')).toBeOnTheScreen();
});

test('shows a dash for a period without minutes', async () => {
  await renderScreen('stats');

  expect(
    await screen.findByLabelText('Goals per 90: Sam Okafor 2.00, 6 months before –'),
  ).toBeOnTheScreen();
});

test('compares with a professional', async () => {
  await renderScreen('stats');

  await selectOption('A pro');
  await pressButton('Kylian Mbappé, PSG · 2017/18');

  expect(
    await screen.findByLabelText('Goals per 90: Sam Okafor 2.00, Kylian Mbappé 0.56'),
  ).toBeOnTheScreen();
});

test('compares with a friend', async () => {
  const api = createFakeApi();
  api.tables.friends.push({ player: buildPlayerSummary(), status: 'friends' });
  await renderScreen('stats', { api });

  await selectOption('A friend');
  await pressButton(/^Leah Novak/);

  expect(
    await screen.findByLabelText('Goals per 90: Sam Okafor 2.00, Leah Novak 2.00'),
  ).toBeOnTheScreen();
});

test('disables Share, with the reason, without a match in the period', async () => {
  const api = createFakeApi();
  api.tables.stats.current.matchStats = EMPTY_MATCH_STATS;

  await renderScreen('stats', { api });

  expect(
    await screen.findByText('Log a match in this period to share your stats.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});
