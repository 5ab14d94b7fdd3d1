export const eventSizes = {
  dateBlock: 36,
  /** On a narrow screen, a selected "Maybe 12" needs more than a third of the row. */
  selectedAnswerFlex: 1.25,
  crestColumn: '29%',
  maxTeamName: '47%',
} as const;
