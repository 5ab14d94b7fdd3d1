export const leagueSizes = {
  tableHeaderRow: 36,
  tableRow: 48,
  positionColumn: 22,
  teamColumn: 104,
  narrowStatColumn: 22,
  statColumn: 28,
  wideStatColumn: 34,
  pointsColumn: 42,
  formBadge: 20,
  fixtureRow: 56,
  scoreColumn: 52,
  weekStrip: 124,
  gameDayDot: 5,
  /** The narrowest screen on which the full table has room for crests. */
  fullTableScreen: 390,
};
