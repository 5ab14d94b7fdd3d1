import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildComparisonRows, formatPer90 } from '@domain/comparison';
import { Column, Row, Text, type TextProps } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { radius, sizes } from '@ui/shared/theme';
import type { Comparison } from '../hooks/useComparison';
import { useVersusTheme } from '../hooks/useVersusTheme';

type VersusRowsProps = { comparison: Comparison; isOnShareCard?: boolean };

/** Per-90 figures with bars that grow outwards from the centre. */
export function VersusRows({ comparison, isOnShareCard }: VersusRowsProps): ReactNode {
  const { sideColors, trackColor, primaryText, secondaryText } = useVersusTheme(isOnShareCard);
  const valueProps: TextProps = { ...primaryText, variant: isOnShareCard ? 'title' : 'bodyBold' };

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
          <Text {...secondaryText} variant="caption" align="center" flex>
            {t(`stats.per90.${metric}`)}
          </Text>
          <Text {...valueProps}>{formatPer90(other.value)}</Text>
        </Row>
        <Row gap="xs">
          <Row justify="flex-end" flex style={[styles.bar, { backgroundColor: trackColor }]}>
            <View
              style={[
                styles.bar,
                { width: `${100 * own.share}%`, backgroundColor: sideColors.own },
              ]}
            />
          </Row>
          <Row flex style={[styles.bar, { backgroundColor: trackColor }]}>
            <View
              style={[
                styles.bar,
                { width: `${100 * other.share}%`, backgroundColor: sideColors.other },
              ]}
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
