import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlayerProfile } from '@data/queries/players';
import { joinDetails } from '@domain/names';
import { Avatar, Column, HeroCard, Icon, Pressable, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { fixedColors, radius, spacing } from '@ui/shared/theme';
import { formatMovement, formatRank } from '../formatters';

// Longer text takes a smaller variant, to fit a narrow phone.
const MAX_DISPLAY_NAME_LENGTH = 12;
const MAX_DISPLAY_VALUE_LENGTH = 4;

type PlayerIdentity = Pick<
  PlayerProfile,
  'id' | 'displayName' | 'photoUrl' | 'position' | 'foot' | 'cityName'
>;

function formatRatingSummary(profile: PlayerProfile): string {
  if (profile.missingRatingCount) {
    return t('players.missingRatings', { count: profile.missingRatingCount });
  }
  return joinDetails(
    t('players.ratingCount', { count: profile.ratingCount ?? 0 }),
    profile.rankGlobal === null ? t('players.rankPending') : formatMovement(profile.rankMovement),
  );
}

function RatingFigures({
  profile,
  cityName,
}: {
  profile?: PlayerProfile;
  cityName: string | null;
}): ReactNode {
  const { navigate } = useAppNavigation();
  const summary = profile ? formatRatingSummary(profile) : t('rankings.title');
  const figures = [
    { label: t('players.rating'), value: profile?.ratingAvg?.toFixed(1) },
    { label: t('players.global'), value: formatRank(profile?.rankGlobal ?? null) },
    { label: cityName ?? t('common.city'), value: formatRank(profile?.rankCity ?? null) },
  ];
  const hasLongValue = figures.some(({ value = '' }) => value.length > MAX_DISPLAY_VALUE_LENGTH);
  const figureLabels = figures.map(
    ({ label, value }) => `${label} ${value ?? t('players.noValue')}`,
  );
  return (
    <Pressable
      role="link"
      label={joinDetails(...figureLabels, summary)}
      onPress={() => navigate('Rankings')}
      style={styles.figures}
    >
      <Row gap="xs">
        {figures.map(({ label, value }, index) => (
          <Column key={index} align="center" flex>
            <Text
              variant={hasLongValue ? 'title' : 'display'}
              color="heroText"
              isCompact
              adjustsFontSizeToFit
            >
              {value ?? '–'}
            </Text>
            <Text variant="overline" color="heroSecondaryText" isCompact>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      <Row style={styles.summary}>
        <Icon name="podium" size="sm" color="heroText" />
        <Text variant="captionStrong" color="heroText" flex>
          {summary}
        </Text>
        <Icon name="chevron-right" size="sm" color="heroText" />
      </Row>
    </Pressable>
  );
}

/** The identity is separate from the profile, so that it can show before the profile has loaded. */
export function PlayerHero({
  player,
  profile,
}: {
  player: PlayerIdentity;
  profile?: PlayerProfile;
}): ReactNode {
  const isLongName = player.displayName.length > MAX_DISPLAY_NAME_LENGTH;
  return (
    <HeroCard gap="lg">
      <Row gap="md">
        <Avatar player={player} size="xl" ringColor={fixedColors.heroOutline} />
        <Column gap="xs" flex>
          <Text role="heading" variant={isLongName ? 'title' : 'display'} color="heroText">
            {player.displayName}
          </Text>
          <Text variant="caption" color="heroSecondaryText">
            {joinDetails(
              player.position && t(`common.positions.${player.position}`),
              player.foot && t(`common.feet.${player.foot}`),
              player.cityName,
            )}
          </Text>
        </Column>
      </Row>
      {!profile?.isRestricted && <RatingFigures profile={profile} cityName={player.cityName} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md },
  summary: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: fixedColors.heroFill,
  },
});
