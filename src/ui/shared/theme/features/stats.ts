export const statsSizes = {
  chartHeight: 124,
  /** The space above the tallest bar, for its value. */
  valueLabelHeight: 24,
  /** Wider than a bar, so that a label can overflow its column. */
  labelWidth: 64,
  minBarHeight: 3,
  maxBarWidth: 48,
  barWidthRatio: 0.74,
  chartSkeleton: 280,
  comparisonSkeleton: 260,
  shareCardWidth: 360,
  shareCardAspectRatio: 4 / 5,
};

export const statsOpacities = { unselectedBar: 0.42 };

export const shareCardColors = {
  ownBar: '#34D399',
  otherBar: '#7DB8FB',
  panel: 'rgba(2, 20, 18, 0.38)',
};

/** The card is exported at three times this size. */
export const shareCardFootnote = { fontSize: 8.5, lineHeight: 12 };
