import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Standing } from '@data/queries/standings';
import { formatSignedInteger } from '@domain/numbers';
import { Crest, Icon, Pressable, Text } from '@ui/shared/components';
import { useIsNarrowScreen } from '@ui/shared/hooks/useIsNarrowScreen';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { createThemedStyles, sizes, spacing } from '@ui/shared/theme';
import { leagueSizes } from '@ui/shared/theme/features/leagues';
import { formatForm } from '../formatters';
import { getStandingTeam } from '../leagueTeams';

function formatRowLabel(standing: Standing): string {
  const { form, positionChange, ...values } = standing;
  const parts = [
    t('leagues.table.rowLabel', {
      ...values,
      goalDifference: formatSignedInteger(values.goalDifference),
    }),
    t('leagues.table.recordLabel', values),
    positionChange !== 0 &&
      t(positionChange > 0 ? 'leagues.table.up' : 'leagues.table.down', {
        count: Math.abs(positionChange),
      }),
    form.length > 0 && formatForm(form),
  ];
  return parts.filter(Boolean).join(', ');
}

function StandingTeamView({
  standing,
  isSmall,
}: {
  standing: Standing;
  isSmall: boolean;
}): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowScreen();
  const { width, fontScale } = useWindowDimensions();
  const hasCrest = !isSmall || width / fontScale >= leagueSizes.fullTableScreen;
  const { position, positionChange } = standing;
  return (
    <Pressable
      role="button"
      label={formatRowLabel(standing)}
      onPress={() => navigation.navigate('TeamProfile', { teamId: standing.teamId })}
      style={styles.cell}
    >
      {position === 1 && standing.played > 0 && <View style={styles.leaderMark} />}
      <Text variant="bodyBold" align="center" isTabular isCompact style={styles.position}>
        {position}
      </Text>
      {hasCrest && <Crest team={getStandingTeam(standing)} size="xs" />}
      <Text
        variant={isSmall || isNarrow ? 'captionStrong' : 'bodyStrong'}
        color={standing.isWithdrawn ? 'secondaryText' : 'text'}
        numberOfLines={2}
        isCompact
        style={!isSmall && styles.name}
      >
        {standing.teamName}
      </Text>
      {positionChange !== 0 && !isSmall && (
        <Icon
          name={positionChange > 0 ? 'menu-up' : 'menu-down'}
          size="sm"
          color={positionChange > 0 ? 'accent' : 'danger'}
        />
      )}
    </Pressable>
  );
}

/** The position, crest, name and movement at the start of a table row. */
export const StandingTeam = memo(StandingTeamView);

const useStyles = createThemedStyles(colors => ({
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
  leaderMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: sizes.indicator,
    backgroundColor: colors.primary,
  },
  position: { minWidth: leagueSizes.positionColumn, flexShrink: 0 },
  name: { marginLeft: spacing.xs },
}));
