export const eventSizes = {
  dateBlock: 36,
  cardSkeleton: 168,
  minAnswerButtonWidth: '27%',
} as const;
