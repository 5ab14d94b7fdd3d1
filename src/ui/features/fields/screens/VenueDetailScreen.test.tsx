import { screen } from '@testing-library/react-native';
import { createFakeApi, type FakeApi } from '@test/api/createFakeApi';
import { buildFreeSlot, buildPitch, buildSlot, buildVenue } from '@test/factories/venues';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

async function renderVenue({ venue = buildVenue(), slots = [buildSlot()] } = {}): Promise<FakeApi> {
  const api = createFakeApi();
  api.tables.venues.push(venue);
  api.tables.slots.push(...slots);
  await renderScreen('venues/venue-1', { api });
  return api;
}

testQueryStates({ screenPath: 'venues/venue-1', apiPath: '/v1/venues/{venue_id}' });

test('shows the empty state on a day without slots', async () => {
  await renderVenue({ slots: [] });

  expect(await screen.findByText('No slots on this day')).toBeOnTheScreen();
});

test('holds a tapped slot', async () => {
  const api = await renderVenue();

  await pressButton('19:00, £54');

  expect(await screen.findByText('Thu 14 Jan · 19:00 · £54')).toBeOnTheScreen();
  expect(api.listRequestBodies('post', '/v1/bookings')).toEqual([
    { pitchId: 'pitch-1', startsAt: '2027-01-14T19:00:00Z' },
  ]);
});

test('offers alternatives after a lost race', async () => {
  const api = await renderVenue();
  api.tables.freeSlots.push(buildFreeSlot({ pitch: buildPitch({ name: 'Pitch 2' }) }));
  api.setError('post', '/v1/bookings', { status: 409, code: 'slot_unavailable' });

  await pressButton('19:00, £54');

  expect(await screen.findByRole('button', { name: 'Book 19:00 · Pitch 2' })).toBeOnTheScreen();
});

test('says that a hold needs a connection', async () => {
  const api = await renderVenue();
  await screen.findByText('19:00');
  api.isOffline = true;

  await pressButton('19:00, £54');

  expect(await screen.findByText(/You're offline\. Try again/)).toBeOnTheScreen();
});

test('shows disabled slots when online booking is unavailable', async () => {
  await renderVenue({ venue: buildVenue({ isOnlineBookingAvailable: false }) });

  expect(await screen.findByRole('button', { name: '19:00, £54' })).toBeDisabled();
  expect(screen.getByText(/Online booking isn't available/)).toBeOnTheScreen();
});

test('opens on the first bookable date when the requested date has passed', async () => {
  const api = createFakeApi();
  api.tables.venues.push(buildVenue());

  await renderScreen('venues/venue-1?date=2026-12-01', { api });

  expect(await screen.findByRole('radio', { name: 'Friday 8 January' })).toBeChecked();
});

test('opens on the first day on which the venue is open', async () => {
  const openHours = [{ weekday: 6, opensAt: '09:00', closesAt: '17:00' }];

  await renderVenue({ venue: buildVenue({ openHours }) });

  expect(
    await screen.findByRole('radio', { name: 'Saturday 9 January', checked: true }),
  ).toBeOnTheScreen();
});
