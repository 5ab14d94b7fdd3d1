export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export type SpacingName = keyof typeof spacing;

export const gutter = spacing.lg;

export const radius = { badge: 8, tile: 12, control: 14, card: 16, hero: 20, sheet: 24, pill: 999 };

export const iconSizes = { xs: 14, sm: 18, md: 22, lg: 26, xl: 44 };
export type IconSize = keyof typeof iconSizes;

/** The widths of avatars and crests. */
export const avatarSizes = { xs: 24, sm: 32, md: 40, lg: 52, xl: 72, xxl: 96 };
export type AvatarSize = keyof typeof avatarSizes;

export const sizes = {
  border: 1,
  thickBorder: 2,
  indicator: 3,
  bar: 6,
  countBadge: 18,
  chip: 36,
  sheetHandle: 36,
  iconTile: 40,
  ratingBadge: 40,
  touchTarget: 44,
  control: 52,
  row: 60,
  tabBar: 58,
  multilineInput: 96,
  skeletonLine: 12,
  skeletonCard: 120,
  skeletonHero: 180,
  drawing: 240,
  compactDrawing: 176,
  narrowScreen: 360,
  shortScreen: 700,
};

export const opacities = { pressed: 0.65, disabled: 0.45 };

export const durationsMs = { transition: 200, toast: 4000 };
