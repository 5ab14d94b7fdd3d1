export const playerSizes = {
  chartHeight: 148,
  chartAxis: 18,
  chartTopInset: 24,
  chartBottomInset: 8,
  chartLine: 2.5,
  chartPoint: 4.5,
  chartPointCenter: 2.25,
  chartDash: 4,
  chartLabelOffset: 22,
  medal: 22,
  rankColumn: 22,
};

export const playerOpacities = { chartArea: 0.14 };

/** Gold, silver and bronze. */
export const medalColors = ['#FBBF24', '#CBD5E1', '#E0A370'];
