export const me = {
  stats: 'Stats & compare',
  logActivity: 'Log activity',
  rankings: 'Rankings',
  friends: 'Friends',
  scout: 'Scout',
  dreamTeams: 'Dream teams',
  bookings: 'My bookings',
  venueAdmin: 'Venue admin',
} as const;
