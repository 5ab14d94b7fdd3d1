import { type ReactNode, useState } from 'react';
import type { TeamSummary } from '@data/api/types';
import { useCurrentUserId } from '@data/auth/session';
import { type FixtureLineups, useAddAppearance } from '@data/queries/lineups';
import { Button, Card, Column, ConfirmSheet, ErrorBanner, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';

/** Offers "I played" for each side that the user may join. */
export function JoinLineupCard({ fixture, lineups }: FixtureLineups): ReactNode {
  const userId = useCurrentUserId();
  const addAppearance = useAddAppearance(fixture.id);
  const [selectedTeam, setSelectedTeam] = useState<TeamSummary | null>(null);
  const teams = lineups.filter(lineup => lineup.canJoin).map(lineup => lineup.team);
  if (teams.length === 0 || !userId) {
    return null;
  }
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">{t('ratings.join.title')}</Text>
        <Text color="secondaryText">{t('ratings.join.message')}</Text>
      </Column>
      {addAppearance.error && <ErrorBanner message={getErrorMessage(addAppearance.error)} />}
      {teams.map(team => (
        <Button
          key={team.id}
          label={
            teams.length === 1
              ? t('ratings.join.action')
              : t('ratings.join.teamAction', { team: team.name })
          }
          icon="shoe-cleat"
          isSmall
          isBusy={addAppearance.isPending}
          onPress={() => setSelectedTeam(team)}
        />
      ))}
      <ConfirmSheet
        isOpen={selectedTeam !== null}
        onClose={() => setSelectedTeam(null)}
        title={t('ratings.join.confirmTitle', { team: selectedTeam?.name ?? '' })}
        message={t('ratings.join.confirmMessage')}
        confirmLabel={t('ratings.join.confirm')}
        isDestructive={false}
        onConfirm={() => selectedTeam && addAppearance.mutate({ userId, teamId: selectedTeam.id })}
      />
    </Card>
  );
}
