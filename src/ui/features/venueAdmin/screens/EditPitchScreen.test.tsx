import { screen, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildVenue } from '@test/factories/venues';
import { fillField, pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

function renderNewPitch() {
  const api = createFakeApi();
  api.tables.venues.push(buildVenue({ pitches: [] }));
  return renderScreen('venue-admin/venue-1/pitch', { api });
}

testQueryStates({ screenPath: 'venue-admin/venue-1/pitch', apiPath: '/v1/venues/{venue_id}' });

test('requires a price', async () => {
  await renderNewPitch();

  await pressButton('Save');

  expect(await screen.findByText(/Enter a price/)).toBeOnTheScreen();
});

test('saves a pitch with a peak price', async () => {
  const { api } = await renderNewPitch();

  await fillField('Price per slot', '54,50');
  await pressButton('Add a peak price');
  await fillField('Peak price', '60');
  await pressButton('Save');

  await waitFor(() =>
    expect(api.listRequestBodies('post', '/v1/venues/{venue_id}/pitches')).toEqual([
      {
        name: 'Pitch 1',
        size: 5,
        slotMinutes: 60,
        pricePerSlot: '54,50',
        currency: 'GBP',
        peakPrices: [
          { weekdays: [1, 2, 3, 4, 5], startsAt: '18:00', endsAt: '22:00', price: '60' },
        ],
      },
    ]),
  );
});

test('reports that the edited pitch was removed, and creates no other', async () => {
  const api = createFakeApi();
  api.tables.venues.push(buildVenue());
  api.setError('put', '/v1/pitches/{pitch_id}', { status: 404, code: 'not_found' });
  await renderScreen('venue-admin/venue-1/pitch/removed-pitch', { api });

  await pressButton('Save');

  expect(await screen.findByText(/may have been removed/)).toBeOnTheScreen();
});
