import { type ReactNode, useState } from 'react';
import {
  type DreamTeam,
  useDeleteDreamTeam,
  useDreamTeam,
  useSaveDreamTeam,
} from '@data/queries/dreamTeams';
import { FORMATIONS } from '@domain/formations';
import {
  Button,
  DiscardChangesGuard,
  FilterChip,
  FormLoader,
  Header,
  Row,
  Screen,
  showToast,
  SkeletonDetail,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useAppNavigation, useGoBack } from '@ui/shared/navigation/useAppNavigation';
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
  const saveDreamTeam = useSaveDreamTeam(dreamTeam?.id);
  const deleteDreamTeam = useDeleteDreamTeam();
  const [editedDraft, setEditedDraft] = useState<Draft | null>(null);
  const [invitedDreamTeam, setInvitedDreamTeam] = useState<DreamTeam | null>(null);
  const savedDraft = buildDraft(dreamTeam);
  const draft = editedDraft ?? savedDraft;

  const saveDraft = (onSaved: (savedDreamTeam: DreamTeam) => void): void =>
    saveDreamTeam.mutate(buildDreamTeamRequest(draft), {
      onSuccess(savedDreamTeam) {
        navigation.setParams({ dreamTeamId: savedDreamTeam.id });
        onSaved(savedDreamTeam);
      },
    });

  const startInvite = (): void =>
    draft.lineup.some(Boolean)
      ? saveDraft(setInvitedDreamTeam)
      : showToast(t('scouting.board.needsPlayers'), 'error');

  return (
    <Screen
      header={
        <Header
          title={draft.name}
          subtitle={formatDraftSummary(draft)}
          isModal
          actions={
            <FilterChip
              title={t('scouting.board.formation')}
              options={FORMATION_OPTIONS}
              value={draft.formation}
              onChange={formation => setEditedDraft({ ...draft, formation })}
            />
          }
        />
      }
      footer={
        <Row>
          <BoardMenu
            draft={draft}
            onRename={name => setEditedDraft({ ...draft, name })}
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
      <Board
        draft={draft}
        savedSlots={dreamTeam?.slots ?? []}
        onChange={lineup => setEditedDraft({ ...draft, lineup })}
      />
      <InviteLineupSheet dreamTeam={invitedDreamTeam} onClose={() => setInvitedDreamTeam(null)} />
      <DiscardChangesGuard
        hasUnsavedChanges={!isSameDraft(draft, savedDraft) && !deleteDreamTeam.isPending}
      />
    </Screen>
  );
}

export function DreamTeamBoardScreen({ route }: ScreenProps<'DreamTeamBoard'>): ReactNode {
  const dreamTeamId = route.params?.dreamTeamId;
  const dreamTeamQuery = useDreamTeam(dreamTeamId);
  if (dreamTeamId && !dreamTeamQuery.data) {
    return (
      <FormLoader
        skeleton={<SkeletonDetail />}
        title={t('scouting.dreamTeams')}
        query={dreamTeamQuery}
      >
        {() => null}
      </FormLoader>
    );
  }
  return <DreamTeamEditor dreamTeam={dreamTeamQuery.data} />;
}
