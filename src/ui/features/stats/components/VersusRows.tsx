import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildComparisonRows, formatPer90 } from '@domain/comparison';
import { Column, Row, Text, type TextProps } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { radius, sizes, useTheme } from '@ui/shared/theme';
import { shareCardColors } from '@ui/shared/theme/features/stats';
import type { Comparison } from '../hooks/useComparison';

type VersusRowsProps = { comparison: Comparison; isOnShareCard?: boolean };

/** Per-90 figures with bars that grow outwards from the centre. */
export function VersusRows({ comparison, isOnShareCard }: VersusRowsProps): ReactNode {
  const { colors } = useTheme();
  const { ownBar, otherBar, track } = isOnShareCard
    ? { ...shareCardColors, track: colors.heroFill }
    : { ownBar: colors.primary, otherBar: colors.secondSeries, track: colors.raised };
  const valueProps: TextProps = isOnShareCard
    ? { variant: 'title', color: 'heroText', allowFontScaling: false }
    : { variant: 'bodyBold' };
  const labelProps: TextProps = isOnShareCard
    ? { color: 'heroSecondaryText', allowFontScaling: false }
    : { color: 'secondaryText' };

  return buildComparisonRows(comparison.own.stats.per90, comparison.other.stats.per90).map(
    ({ metric, own, other }) => (
      <Column
        key={metric}
        accessible
        role="img"
        aria-label={t('stats.compare.rowLabel', {
          metric: t(`stats.per90.${metric}`),
          ownName: comparison.own.name,
          own: formatPer90(own.value),
          otherName: comparison.other.name,
          other: formatPer90(other.value),
        })}
        gap="xs"
      >
        <Row>
          <Text {...valueProps}>{formatPer90(own.value)}</Text>
          <Text {...labelProps} variant="caption" align="center" flex>
            {t(`stats.per90.${metric}`)}
          </Text>
          <Text {...valueProps}>{formatPer90(other.value)}</Text>
        </Row>
        <Row gap="xs">
          <Row justify="flex-end" flex style={[styles.bar, { backgroundColor: track }]}>
            <View style={[styles.bar, { width: `${100 * own.share}%`, backgroundColor: ownBar }]} />
          </Row>
          <Row flex style={[styles.bar, { backgroundColor: track }]}>
            <View
              style={[styles.bar, { width: `${100 * other.share}%`, backgroundColor: otherBar }]}
            />
          </Row>
        </Row>
      </Column>
    ),
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.bar, borderRadius: radius.pill },
});
