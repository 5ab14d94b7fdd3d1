export const eventSizes = {
  dateBlock: 36,
  cardSkeleton: 168,
  /** Below this width, a selected "Maybe 12" does not fit its button at body size. */
  narrowWindow: 375,
  selectedAnswerFlex: 1.25,
  crestColumn: '29%',
  maxTeamName: '47%',
} as const;
