export const me = {
  game: 'My game',
  stats: 'Stats & compare',
  logActivity: 'Log activity',
  rankings: 'Rankings',
  people: 'People',
  friends: 'Friends',
  scout: 'Scout',
  dreamTeams: 'Dream teams',
  pitches: 'Pitches',
  bookings: 'My bookings',
  venueAdmin: 'Venue admin',
} as const;
