/** The same in both themes. */
export const fixedColors = {
  heroStart: '#047857',
  heroMiddle: '#064E3B',
  heroEnd: '#0B3038',
  heroText: '#FFFFFF',
  heroSecondaryText: '#D9F7EA',
  heroFill: 'rgba(255, 255, 255, 0.12)',
  heroLine: 'rgba(255, 255, 255, 0.1)',
  heroOutline: 'rgba(255, 255, 255, 0.55)',
  brand: '#10B981',
  onBrand: '#04261B',
  ratingHigh: '#38BDF8',
  ratingMedium: '#34D399',
  ratingLow: '#FB923C',
  onRating: '#111827',
  win: '#047857',
  draw: '#64748B',
  loss: '#DC2626',
  amber: '#F59E0B',
  crestPattern: 'rgba(0, 0, 0, 0.22)',
  backdrop: 'rgba(2, 6, 23, 0.6)',
  transparent: 'transparent',
};

export const identityColors = [
  '#0E7490',
  '#B45309',
  '#6D28D9',
  '#BE123C',
  '#1D4ED8',
  '#047857',
  '#A21CAF',
  '#4D7C0F',
] as const;

export const lightColors = {
  ...fixedColors,
  background: '#F5F7F9',
  surface: '#FFFFFF',
  raised: '#EDF1F5',
  selectedSegment: '#FFFFFF',
  border: '#E3E8EE',
  inputOutline: '#838D9D',
  text: '#111827',
  secondaryText: '#566274',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  accent: '#047857',
  accentTint: '#E2F6EE',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE7E7',
  secondSeries: '#1D4ED8',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0F172A',
  surface: '#1E293B',
  raised: '#2B3950',
  selectedSegment: '#0F172A',
  border: '#2C3A50',
  inputOutline: '#71809A',
  text: '#F8FAFC',
  secondaryText: '#A3B1C6',
  primary: '#10B981',
  onPrimary: '#04261B',
  accent: '#34D399',
  accentTint: '#12383B',
  warning: '#FBBF24',
  warningTint: '#3A3323',
  danger: '#FB8C8C',
  dangerTint: '#3F2635',
  secondSeries: '#7DB8FB',
};

export type Tone = 'accent' | 'warning' | 'danger' | 'neutral' | 'hero';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accent', background: 'accentTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'secondaryText', background: 'raised' },
  hero: { foreground: 'heroText', background: 'heroFill' },
};
