import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StatsPeriod } from '@data/queries/stats';
import { buildComparisonRows } from '@domain/comparison';
import { joinDetails } from '@domain/names';
import { Column, HeroCard, Logo, Row, Text, type TextProps } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { radius, spacing } from '@ui/shared/theme';
import { shareCardColors, shareCardFootnote } from '@ui/shared/theme/features/stats';
import { formatCurrentPeriod, formatPeriodLength } from '../formatPeriod';
import type { Comparison } from '../hooks/useComparison';
import { VersusHeader } from './VersusHeader';
import { VersusRows } from './VersusRows';

// A longer headline does not fit two lines at the display size.
const MAX_DISPLAY_HEADLINE_LENGTH = 40;

type ShareCardProps = { comparison: Comparison; period: StatsPeriod };

/** Names the first figure in which the user leads, if there is one. */
function formatHeadline({ comparison: { kind, own, other }, period }: ShareCardProps): string {
  const leadingRow = buildComparisonRows(own.stats.per90, other.stats.per90).find(
    row => row.own.isHigher,
  );
  const name =
    kind === 'past'
      ? t('stats.share.pastName', { period: formatPeriodLength(period) })
      : other.name;
  if (leadingRow) {
    return t(`stats.share.lead.${leadingRow.metric}`, { name });
  }
  return kind === 'past' ? t('stats.share.pastHeadline') : t('stats.share.headToHead', { name });
}

// The image is the same at every system text size.
function CardText(props: TextProps): ReactNode {
  return (
    <Text
      color="heroSecondaryText"
      align="center"
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
    />
  );
}

/** The comparison as an image to post. It fills a box of statsSizes.shareCardWidth. */
export function ShareCard({ comparison, period }: ShareCardProps): ReactNode {
  const headline = formatHeadline({ comparison, period });
  return (
    <HeroCard gap="none" style={styles.card}>
      <Row justify="space-between">
        <Logo isSmall />
        <CardText variant="overline">{formatCurrentPeriod(period)}</CardText>
      </Row>
      <CardText
        variant={headline.length > MAX_DISPLAY_HEADLINE_LENGTH ? 'title' : 'display'}
        color="heroText"
        numberOfLines={3}
      >
        {headline}
      </CardText>
      <VersusHeader comparison={comparison} isOnShareCard />
      <Column gap="sm">
        <Column gap="sm" style={styles.panel}>
          <VersusRows comparison={comparison} isOnShareCard />
        </Column>
        <CardText style={shareCardFootnote}>
          {joinDetails(t('stats.per90.note'), comparison.kind === 'pro' && t('stats.pros.credit'))}
        </CardText>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between', paddingBottom: spacing.md, borderRadius: 0 },
  panel: {
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radius.card,
    backgroundColor: shareCardColors.panel,
  },
});
