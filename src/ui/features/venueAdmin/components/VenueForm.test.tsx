import { screen } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildVenue } from '@test/factories/venues';
import { fillField, pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'venue-admin/venue-1/edit', apiPath: '/v1/venues/{venue_id}' });

test.each([
  [
    { status: 'found', coordinates: { lat: 51.54, lng: -0.08 } },
    { lat: 51.54, lng: -0.08 },
  ],
  [{ status: 'denied' }, { lat: 51.5, lng: -0.13 }],
] as const)(
  'with the location result %j, lists the venue at %j',
  async (position, expectedCoordinates) => {
    const { api, services } = await renderScreen('new-venue');
    services.location.getPosition.mockResolvedValue(position);

    await pressButton('Use my location');
    await fillField('Venue name', 'Lea Meadow');
    await pressButton('List venue');

    await screen.findByText('Add your first pitch');
    expect(api.listRequestBodies('post', '/v1/venues')).toMatchObject([
      { name: 'Lea Meadow', timezone: 'Europe/London', ...expectedCoordinates },
    ]);
  },
);

test("copies one day's hours to every day", async () => {
  const api = createFakeApi();
  api.tables.venues.push(buildVenue());
  await renderScreen('venue-admin/venue-1/edit', { api });

  await pressButton('Friday, 18:00–02:00');
  await pressButton('Use for every day');

  expect(await screen.findAllByText('18:00–02:00')).toHaveLength(7);
});

test('explains overlapping hours', async () => {
  const { api } = await renderScreen('new-venue');
  api.setError('post', '/v1/venues', {
    status: 422,
    code: 'overlapping_periods',
    fields: { openHours: 'overlap' },
  });

  await fillField('Venue name', 'Lea Meadow');
  await pressButton('List venue');

  expect(await screen.findByText(/Two of these times overlap/)).toBeOnTheScreen();
});

test('keeps the position when the same city is chosen again', async () => {
  const api = createFakeApi();
  api.tables.venues.push(buildVenue({ lat: 51.54, lng: -0.08 }));
  await renderScreen('venue-admin/venue-1/edit', { api });

  await pressButton(/^City/);
  await fillField('Search cities', 'London');
  await pressButton(/^London/);
  await pressButton('Save');

  await screen.findByText('Venue saved');
  expect(api.tables.venues[0]).toMatchObject({ lat: 51.54, lng: -0.08 });
});
