import type { ReactNode } from 'react';
import { useAddAppearance, useLineupCandidates } from '@data/queries/lineups';
import {
  Button,
  EmptyState,
  ErrorBanner,
  PagedList,
  PlayerRow,
  Sheet,
  type SheetStateProps,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';

type CandidateListProps = { fixtureId: string; teamId: string };

function CandidateList({ fixtureId, teamId }: CandidateListProps): ReactNode {
  const candidatesQuery = useLineupCandidates(fixtureId, teamId);
  const addAppearance = useAddAppearance(fixtureId);
  return (
    <PagedList
      query={candidatesQuery}
      getKey={player => player.id}
      header={addAppearance.error && <ErrorBanner message={getErrorMessage(addAppearance.error)} />}
      renderItem={player => (
        <PlayerRow
          player={player}
          onPress={undefined}
          controls={
            <Button
              label={t('ratings.lineup.add')}
              accessibilityLabel={t('ratings.lineup.addNamed', { name: player.displayName })}
              variant="secondary"
              isSmall
              isBusy={addAppearance.isPending && addAppearance.variables.userId === player.id}
              onPress={() => addAppearance.mutate({ userId: player.id, teamId })}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon="account-check-outline"
          title={t('ratings.lineup.noCandidatesTitle')}
          message={t('ratings.lineup.noCandidatesMessage')}
        />
      }
    />
  );
}

export function AddAppearanceSheet({
  fixtureId,
  teamId,
  ...sheet
}: SheetStateProps & CandidateListProps): ReactNode {
  return (
    <Sheet {...sheet} title={t('ratings.lineup.addPlayers')} isFullHeight>
      <CandidateList fixtureId={fixtureId} teamId={teamId} />
    </Sheet>
  );
}
