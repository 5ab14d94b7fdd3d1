import { type ReactNode, useState } from 'react';
import { useIsOnline } from '@data/offline/connectivity';
import {
  type DreamTeam,
  useDeleteDreamTeam,
  useDreamTeam,
  useSaveDreamTeam,
} from '@data/queries/dreamTeams';
import { FORMATIONS } from '@domain/formations';
import {
  Banner,
  Button,
  Column,
  DiscardChangesGuard,
  FilterChip,
  FormLoader,
  Header,
  Row,
  Screen,
  showToast,
  SkeletonBlock,
  Toolbar,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useAppNavigation, useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { sizes } from '@ui/shared/theme';
import { scoutingSizes } from '@ui/shared/theme/features/scouting';
import { Board } from '../components/Board';
import { BoardMenu } from '../components/BoardMenu';
import { InviteLineupSheet } from '../components/InviteLineupSheet';
import {
  buildDraft,
  buildDreamTeamRequest,
  type Draft,
  formatDraftSummary,
  isSameDraft,
} from '../draft';

const FORMATION_OPTIONS = FORMATIONS.map(value => ({ value, label: value }));

function DreamTeamEditor({ dreamTeam }: { dreamTeam: DreamTeam | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const saveDreamTeam = useSaveDreamTeam(dreamTeam?.id);
  const deleteDreamTeam = useDeleteDreamTeam();
  const [editedDraft, setEditedDraft] = useState<Draft | null>(null);
  const inviteSheet = useDisclosure();
  const savedDraft = buildDraft(dreamTeam);
  const draft = editedDraft ?? savedDraft;
  const hasPlayers = draft.lineup.some(Boolean);

  const updateDraft = (getChanges: (currentDraft: Draft) => Partial<Draft>): void =>
    setEditedDraft(previousDraft => {
      const currentDraft = previousDraft ?? savedDraft;
      return { ...currentDraft, ...getChanges(currentDraft) };
    });

  const saveDraft = (onSaved: () => void): void =>
    saveDreamTeam.mutate(buildDreamTeamRequest(draft), {
      onSuccess(savedDreamTeam) {
        navigation.setParams({ dreamTeamId: savedDreamTeam.id });
        // The board follows the server again, unless it was edited during the request.
        setEditedDraft(currentDraft => (currentDraft === draft ? null : currentDraft));
        onSaved();
      },
    });

  const startInvite = (): void =>
    hasPlayers ? saveDraft(inviteSheet.open) : showToast(t('scouting.board.needsPlayers'), 'error');

  return (
    <Screen
      header={
        <Header
          title={draft.name}
          subtitle={hasPlayers ? formatDraftSummary(draft) : t('scouting.board.hint')}
          isModal
          actions={
            <FilterChip
              title={t('scouting.board.formation')}
              options={FORMATION_OPTIONS}
              value={draft.formation}
              onChange={formation => updateDraft(() => ({ formation }))}
            />
          }
        />
      }
      footer={
        <Row>
          <BoardMenu
            draft={draft}
            onRename={name => updateDraft(() => ({ name }))}
            onDelete={
              dreamTeam && (() => deleteDreamTeam.mutate(dreamTeam.id, { onSuccess: goBack }))
            }
          />
          <Button
            label={t('invites.invite')}
            variant="secondary"
            flex
            isDisabled={saveDreamTeam.isPending}
            onPress={startInvite}
          />
          <Button
            label={t('common.save')}
            flex
            isBusy={saveDreamTeam.isPending}
            onPress={() => saveDraft(() => showToast(t('scouting.board.saved')))}
          />
        </Row>
      }
    >
      {!isOnline && (
        <Toolbar>
          <Banner icon="cloud-off-outline" tone="neutral" message={t('common.offlineTitle')} />
        </Toolbar>
      )}
      <Board
        draft={draft}
        savedSlots={dreamTeam?.slots ?? []}
        onChange={getLineup => updateDraft(currentDraft => ({ lineup: getLineup(currentDraft) }))}
      />
      {dreamTeam && (
        <InviteLineupSheet
          dreamTeam={dreamTeam}
          isOpen={inviteSheet.isOpen}
          onClose={inviteSheet.close}
        />
      )}
      <DiscardChangesGuard
        hasUnsavedChanges={!isSameDraft(draft, savedDraft) && !deleteDreamTeam.isPending}
      />
    </Screen>
  );
}

function BoardSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <SkeletonBlock height={scoutingSizes.fullSizePitchHeight} />
      <SkeletonBlock height={sizes.chip} width="70%" isRound />
      <SkeletonBlock height={scoutingSizes.candidateHeight} />
    </Column>
  );
}

export function DreamTeamBoardScreen({ route }: ScreenProps<'DreamTeamBoard'>): ReactNode {
  const dreamTeamId = route.params?.dreamTeamId;
  const dreamTeamQuery = useDreamTeam(dreamTeamId);
  if (dreamTeamId && !dreamTeamQuery.data) {
    return (
      <FormLoader
        skeleton={<BoardSkeleton />}
        title={t('scouting.dreamTeams')}
        query={dreamTeamQuery}
      >
        {() => null}
      </FormLoader>
    );
  }
  return <DreamTeamEditor dreamTeam={dreamTeamQuery.data} />;
}
