import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import {
  type ColorName,
  createThemedStyles,
  radius,
  sizes,
  spacing,
  type Tone,
  toneColors,
  useTheme,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;
const HIGH_RATING = 8.5;
const MEDIUM_RATING = 7;

export function Badge({
  label,
  tone = 'accent',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size="xs" color={foreground} />}
      <Text variant="badge" color={foreground} isCompact>
        {label}
      </Text>
    </Row>
  );
}

export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.count}>
      <Text variant="small" color="onPrimary" isCompact>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

function getRatingColor(rating: number): ColorName {
  if (rating >= HIGH_RATING) {
    return 'ratingHigh';
  }
  return rating >= MEDIUM_RATING ? 'ratingMedium' : 'ratingLow';
}

export function RatingBadge({ rating, isSmall }: { rating: number; isSmall?: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const value = rating.toFixed(1);
  const backgroundColor = colors[getRatingColor(Number(value))];
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating', { value })}
      style={[styles.rating, !isSmall && styles.fullSizeRating, { backgroundColor }]}
    >
      <Text variant={isSmall ? 'badge' : 'bodyBold'} color="onRating" isTabular isCompact>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.badge },
  count: {
    minWidth: sizes.countBadge,
    minHeight: sizes.countBadge,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  rating: {
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge,
  },
  fullSizeRating: { minWidth: sizes.ratingBadge },
}));
