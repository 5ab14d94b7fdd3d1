import type { ReactNode } from 'react';
import { type LeagueEntry, useAnswerLeagueEntry } from '@data/queries/leagueEntries';
import { AnswerButtons, Crest, IconButton, ListRow } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** An invite or an entry request. The side that received it answers; the side that sent it can retract it. */
export function PendingEntryRow({
  entry,
  isAdmin,
}: {
  entry: LeagueEntry;
  isAdmin: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const answerEntry = useAnswerLeagueEntry(entry);
  const canAccept = entry.isRequestedByTeam ? isAdmin : entry.myRole === 'manager';
  const kind = entry.isRequestedByTeam ? 'request' : 'invite';
  return (
    <ListRow
      title={entry.team.name}
      subtitle={t(`leagues.entry.${kind}.${canAccept ? 'received' : 'sent'}`)}
      leading={<Crest team={entry.team} size="sm" />}
      onPress={() => navigation.navigate('TeamProfile', { teamId: entry.teamId })}
      controls={
        canAccept ? (
          <AnswerButtons
            subject={entry.team.name}
            isBusy={answerEntry.isPending}
            onAccept={() => answerEntry.mutate('accept')}
            onDecline={() => answerEntry.mutate('decline')}
          />
        ) : (
          <IconButton
            icon="close"
            label={t(`leagues.entry.${kind}.retract`, { team: entry.team.name })}
            isPlain
            isDisabled={answerEntry.isPending}
            onPress={() => answerEntry.mutate('decline')}
          />
        )
      }
    />
  );
}
