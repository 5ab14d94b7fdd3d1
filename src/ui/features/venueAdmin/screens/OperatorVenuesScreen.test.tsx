import { screen } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildVenue } from '@test/factories/venues';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'venue-admin', apiPath: '/v1/me/venues' });

test('shows the empty state without a venue', async () => {
  await renderScreen('venue-admin');

  expect(await screen.findByText('Run a venue?')).toBeOnTheScreen();
});

test("opens a venue's schedule", async () => {
  const api = createFakeApi();
  api.tables.venues.push(buildVenue({ isOperator: true }));
  await renderScreen('venue-admin', { api });

  await pressButton(/^Canalside Arena/);

  expect(await screen.findByText('Nothing in the diary')).toBeOnTheScreen();
});
