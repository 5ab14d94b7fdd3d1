import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildPage } from '@test/api/FakeRouter';
import { buildVenue, buildVenueSearchResult } from '@test/factories/venues';
import { pressButton } from '@test/interactions';
import { createFakePlatformServices } from '@test/platform';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

const MONTEVIDEO = { lat: -34.9, lng: -56.19 };

testQueryStates({ screenPath: 'fields', apiPath: '/v1/venues' });

test('shows the empty state in a city without venues', async () => {
  await renderScreen('fields');

  expect(await screen.findByText('No pitches here yet')).toBeOnTheScreen();
});

test("opens checkout from a card's free slot", async () => {
  const api = createFakeApi();
  api.tables.venueSearchResults.push(buildVenueSearchResult());
  await renderScreen('fields', { api });

  await pressButton('Book 19:00 at Canalside Arena, £54');

  expect(await screen.findByRole('button', { name: 'Pay £54.00' })).toBeOnTheScreen();
});

test("opens a venue on the date of its card's free slots", async () => {
  const api = createFakeApi();
  api.tables.venues.push(buildVenue());
  api.tables.venueSearchResults.push(buildVenueSearchResult({ freeSlotsDate: '2027-01-14' }));
  await renderScreen('fields', { api });

  await pressButton(/^Canalside Arena/);

  expect(await screen.findByRole('radio', { name: 'Thursday 14 January' })).toBeChecked();
});

test('names the day and time for which a venue has no free slot', async () => {
  const api = createFakeApi();
  api.tables.venueSearchResults.push(buildVenueSearchResult({ freeSlots: [] }));
  await renderScreen('fields', { api });

  await pressButton(/^Day:/);
  await userEvent.press(await screen.findByRole('radio', { name: /^Thursday 14 January/ }));
  await pressButton(/^Time of day/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Morning' }));

  expect(await screen.findByText('No free morning slots on Thu 14 Jan')).toBeOnTheScreen();
});

test('names the searched period for a full venue without a day filter', async () => {
  const api = createFakeApi();
  api.tables.venueSearchResults.push(buildVenueSearchResult({ freeSlots: [] }));

  await renderScreen('fields', { api });

  expect(await screen.findByText('No free slots in the next 7 days')).toBeOnTheScreen();
});

test("does not apply the previous search's lack of slots to a new filter", async () => {
  const api = createFakeApi();
  api.tables.venueSearchResults.push(buildVenueSearchResult({ freeSlots: [] }));
  await renderScreen('fields', { api });
  await screen.findByText(/^No free slots/);
  api.setHandler('get', '/v1/venues', () => new Promise(() => {}));

  await pressButton(/^Time of day/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Morning' }));

  expect(await screen.findByText('Looking for free slots…')).toBeOnTheScreen();
});

test('searches around the rounded device position if location is permitted', async () => {
  const api = createFakeApi();
  const queries: string[] = [];
  api.setHandler('get', '/v1/venues', ({ query }) => {
    queries.push(query.toString());
    return buildPage([]);
  });
  const services = createFakePlatformServices();
  services.location.hasPermission.mockResolvedValue(true);
  services.location.getPosition.mockResolvedValue({
    status: 'found',
    coordinates: { lat: 51.53621, lng: -0.08912 },
  });

  await renderScreen('fields', { api, services });

  await waitFor(() => expect(queries.at(-1)).toBe('lat=51.536&lng=-0.089&limit=20'));
});

test("keeps the user's city when location is denied", async () => {
  await renderScreen('fields');

  await pressButton('Use my location');

  expect(await screen.findByText(/search by city instead/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search area: London' })).toBeOnTheScreen();
});

test("moves a pin's venue to the top of the list", async () => {
  const api = createFakeApi();
  api.tables.venueSearchResults.push(
    buildVenueSearchResult(MONTEVIDEO),
    buildVenueSearchResult({ ...MONTEVIDEO, id: 'venue-2', name: 'La Farola' }),
  );
  await renderScreen('fields', { api });

  await pressButton('£54, La Farola');

  const [firstCard] = screen.container.queryAll(element => element.props.index === 0);
  expect(firstCard).toHaveTextContent(/La Farola/);
});

test.each([
  ['outside the tile packs', {}, true],
  ['in a build without a map', MONTEVIDEO, false],
])('shows the list alone %s', async (_description, position, isAvailable) => {
  const api = createFakeApi();
  api.tables.venueSearchResults.push(buildVenueSearchResult(position));
  const services = createFakePlatformServices();
  services.mapView.isAvailable = isAvailable;

  await renderScreen('fields', { api, services });

  expect(await screen.findByText('1.2 km · 5 and 7-a-side · 3G')).toBeOnTheScreen();
  expect(screen.queryByText(/OpenStreetMap/)).not.toBeOnTheScreen();
});
