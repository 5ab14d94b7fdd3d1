export const playerSizes = {
  chartHeight: 148,
  chartAxis: 18,
  chartInset: 16,
  chartLine: 2.5,
  chartPoint: 28,
  chartDash: 4,
  medal: 22,
  rankColumn: 28,
};

export const playerOpacities = { chartArea: 0.14 };

/** Gold, silver and bronze. */
export const medalColors = ['#FBBF24', '#CBD5E1', '#E0A370'];
