export const AVAILABILITY_ANSWERS = ['yes', 'no', 'maybe'] as const;

export type AvailabilityAnswer = (typeof AVAILABILITY_ANSWERS)[number];

export type AvailabilitySummary = {
  myAnswer: AvailabilityAnswer | null;
  availabilityCounts: Record<AvailabilityAnswer, number>;
  noReplyCount: number;
};

/** Returns the summary as it will be once the user's answer is saved. */
export function applyAnswer(
  { myAnswer, availabilityCounts, noReplyCount }: AvailabilitySummary,
  answer: AvailabilityAnswer,
): AvailabilitySummary {
  const counts = { ...availabilityCounts };
  counts[answer] += 1;
  if (myAnswer) {
    counts[myAnswer] -= 1;
  }
  return {
    myAnswer: answer,
    availabilityCounts: counts,
    noReplyCount: myAnswer ? noReplyCount : noReplyCount - 1,
  };
}
