import type { Schemas } from '@data/api/types';
import type { EventDetail } from '@data/queries/events';

export function buildEvent(overrides: Partial<EventDetail> = {}): EventDetail {
  return {
    id: 'event-1',
    team: { id: 'team-1', name: 'Marsh Athletic', crestUrl: null },
    title: 'Passing drills',
    type: 'training',
    status: 'scheduled',
    startsAt: '2027-01-12T19:00:00Z',
    endsAt: '2027-01-12T20:30:00Z',
    timezone: 'Europe/London',
    venue: null,
    location: 'Victoria Park',
    locationName: 'Victoria Park',
    meetMinutesBefore: null,
    note: null,
    isWeekly: false,
    fixture: null,
    bookingId: null,
    myAnswer: null,
    availabilityCounts: { yes: 6, no: 2, maybe: 1 },
    noReplyCount: 4,
    isAvailabilityLocked: false,
    reminderLeadHours: [24, 2],
    members: [],
    canEdit: false,
    canReschedule: false,
    canRequestAvailability: false,
    nextAvailabilityRequestAt: null,
    ...overrides,
  };
}

export function buildAgendaBooking(): Schemas['AgendaBooking'] {
  return {
    id: 'booking-1',
    startsAt: '2027-01-14T19:00:00Z',
    endsAt: '2027-01-14T20:00:00Z',
    timezone: 'Europe/London',
    locationName: 'Canalside Arena · Pitch 1',
    reminderLeadHours: [24, 2],
  };
}
