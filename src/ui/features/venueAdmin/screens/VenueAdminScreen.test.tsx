import { act, screen, waitFor } from '@testing-library/react-native';
import { recordServerTime } from '@data/api/serverTime';
import { invalidateResources } from '@data/queries/queryClient';
import { createFakeApi, type FakeApi } from '@test/api/createFakeApi';
import { buildPage } from '@test/api/FakeRouter';
import { buildVenueBooking } from '@test/factories/bookings';
import { buildPlayerSummary } from '@test/factories/users';
import { buildFreeSlot, buildVenue } from '@test/factories/venues';
import { fillField, pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';
import { selectHour } from '@test/timeFields';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
  api.tables.venues.push(buildVenue({ isOperator: true }));
});

testQueryStates({ screenPath: 'venue-admin/venue-1', apiPath: '/v1/venues/{venue_id}' });

test('explains that the schedule is for operators', async () => {
  api.setError('get', '/v1/venues/{venue_id}/schedule', { status: 403, code: 'forbidden' });

  await renderScreen('venue-admin/venue-1', { api });

  expect(await screen.findByText(/Only a venue's operators/)).toBeOnTheScreen();
});

test('enters a phone booking in a free slot', async () => {
  api.tables.freeSlots.push(buildFreeSlot());
  await renderScreen('venue-admin/venue-1', { api });

  await pressButton('Free, 19:00, Pitch 1');
  await fillField('Who is it for?', 'Tom Reid');
  await pressButton('Save');

  await screen.findByText('Added to the diary');
  expect(api.listRequestBodies('post', '/v1/pitches/{pitch_id}/manual-bookings')).toEqual([
    {
      kind: 'phone',
      note: 'Tom Reid',
      date: '2027-01-14',
      startTime: '19:00',
      endTime: '20:00',
      weekCount: 1,
      amount: null,
    },
  ]);
});

test('moves the end of a phone booking with its start', async () => {
  await renderScreen('venue-admin/venue-1/new-booking', { api });

  await selectHour('From', '23');

  expect(await screen.findByRole('button', { name: 'Until: 00:00' })).toBeOnTheScreen();
});

test('starts a phone booking at the current hour late in the evening', async () => {
  await renderScreen('venue-admin/venue-1', { api });
  recordServerTime('2027-01-08T21:40:00Z');

  await pressButton('Add to diary');

  expect(await screen.findByRole('button', { name: 'From: 21:00' })).toBeOnTheScreen();
});

test('offers a refund when the open hold becomes paid', async () => {
  api.tables.venueBookings.push(buildVenueBooking({ status: 'held' }));
  await renderScreen('venue-admin/venue-1', { api });
  await pressButton('Leah Novak, Paying now, 19:00, Pitch 1');

  api.tables.venueBookings[0] = buildVenueBooking({ status: 'paid' });
  await act(() => invalidateResources(['slots']));

  expect(await screen.findByRole('button', { name: 'Cancel and refund' })).toBeOnTheScreen();
});

test('names the conflicting dates of a weekly booking', async () => {
  api.setHandler('post', '/v1/pitches/{pitch_id}/manual-bookings', () => ({
    bookingIds: ['booking-1'],
    conflictDates: ['2027-01-15'],
  }));
  await renderScreen('venue-admin/venue-1', { api });

  await pressButton('Add to diary');
  await pressButton('Save');

  expect(await screen.findByText('Friday 15 January')).toBeOnTheScreen();
});

test('frees the later dates of a series after a confirmation', async () => {
  api.tables.venueBookings.push(
    buildVenueBooking({ kind: 'phone', player: null, note: 'Tom Reid', isWeekly: true }),
  );
  await renderScreen('venue-admin/venue-1', { api });

  await pressButton('Tom Reid, By phone, 19:00, Pitch 1');
  await pressButton('Free this and later dates');
  await pressButton('Yes, take it out');

  await waitFor(() =>
    expect(
      api.listRequestBodies('post', '/v1/venues/{venue_id}/bookings/{booking_id}/cancel'),
    ).toEqual([{ includesLaterDates: true }]),
  );
});

test('warns of bookings outside the opening hours', async () => {
  api.setHandler('get', '/v1/venues/{venue_id}/bookings-outside-hours', () =>
    buildPage([buildVenueBooking()]),
  );

  await renderScreen('venue-admin/venue-1', { api });

  expect(await screen.findByText('1 booking falls outside your opening hours.')).toBeOnTheScreen();
});

test('shows revenue by day', async () => {
  const total = {
    currency: 'GBP',
    amount: '135.00',
    onlineAmount: '54.00',
    phoneAmount: '81.00',
    bookingCount: 2,
  };
  api.setHandler('get', '/v1/venues/{venue_id}/revenue', () => ({
    totals: [total],
    days: [{ ...total, date: '2027-01-14' }],
  }));

  await renderScreen('venue-admin/venue-1?tab=revenue', { api });

  expect(
    await screen.findByRole('button', { name: 'Thu 14 Jan, 2 bookings, £135' }),
  ).toBeOnTheScreen();
});

test('removes a co-operator after a confirmation', async () => {
  api.tables.venueOperators.push(api.tables.me, buildPlayerSummary());
  await renderScreen('venue-admin/venue-1?tab=settings', { api });

  await pressButton('Remove Leah Novak');
  await pressButton('Remove');

  await waitFor(() => expect(api.tables.venueOperators.map(({ id }) => id)).toEqual(['user-1']));
});

test('leaves the venue after operators remove themselves', async () => {
  api.tables.venueOperators.push(api.tables.me, buildPlayerSummary());
  await renderScreen('venue-admin/venue-1?tab=settings', { api });

  await pressButton('Remove Sam Okafor');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'List a venue' })).toBeOnTheScreen();
});
