export type Per90Metric = 'goals' | 'assists' | 'goalsAndAssists' | 'saves';

/** A value is null without minutes, and saves are null for a professional outfield player. */
type Per90Stats = Record<Per90Metric, number | null>;

/** `share` is the value relative to the larger one in its row, from 0 to 1. */
export type ComparedValue = { value: number | null; share: number; isHigher: boolean };
export type ComparisonRow = { metric: Per90Metric; own: ComparedValue; other: ComparedValue };

export function formatPer90(value: number | null): string {
  return value === null ? '–' : value.toFixed(2);
}

function compareValue(value: number | null, otherValue: number | null): ComparedValue {
  return {
    value,
    share: value ? value / Math.max(value, otherValue ?? 0) : 0,
    isHigher: value !== null && otherValue !== null && value > otherValue,
  };
}

/** Returns three rows. They start with saves if both sides count them and either has made one. */
export function buildComparisonRows(own: Per90Stats, other: Per90Stats): ComparisonRow[] {
  const isOutfieldPro = other.saves === null && other.goals !== null;
  const hasSaves = !isOutfieldPro && Boolean(own.saves || other.saves);
  const metrics: Per90Metric[] = hasSaves
    ? ['saves', 'goals', 'assists']
    : ['goals', 'assists', 'goalsAndAssists'];
  return metrics.map(metric => ({
    metric,
    own: compareValue(own[metric], other[metric]),
    other: compareValue(other[metric], own[metric]),
  }));
}
