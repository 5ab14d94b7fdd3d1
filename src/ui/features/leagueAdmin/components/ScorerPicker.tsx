import { type ReactNode, useState } from 'react';
import type { PlayerSummary } from '@data/api/types';
import { useScorerCandidates } from '@data/queries/results';
import { useTopScorers } from '@data/queries/standings';
import {
  Avatar,
  EmptyState,
  ListGroup,
  ListRow,
  PlayerRow,
  QueryView,
  ScrollContent,
  ShowMoreButton,
  TextField,
  Toolbar,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { normalizeName } from '../normalizeName';
import type { GoalScorer } from '../resultDraft';

const MAX_NAME_LENGTH = 40;

type ScorerPickerProps = {
  leagueId: string;
  teamId: string;
  /** The scorers already chosen for this team in the fixture. */
  scorers: GoalScorer[];
  onSelect(scorer: GoalScorer): void;
};

function buildMemberScorer(player: PlayerSummary): GoalScorer {
  return { userId: player.id, name: player.displayName };
}

/** Chooses a team member, a name that was typed before, or a new name. It fills a full-height sheet. */
export function ScorerPicker({
  leagueId,
  teamId,
  scorers,
  onSelect,
}: ScorerPickerProps): ReactNode {
  const [text, setText] = useState('');
  const playersQuery = useScorerCandidates(leagueId, teamId);
  const topScorers = useTopScorers(leagueId).data ?? [];
  const typedName = text.trim();
  const matchesText = (name: string): boolean =>
    normalizeName(name).includes(normalizeName(typedName));
  const selectName = (name: string): void => onSelect({ userId: null, name });

  const namedScorers = [
    ...scorers.filter(scorer => !scorer.userId),
    ...topScorers.filter(scorer => scorer.teamId === teamId && !scorer.player),
  ];
  const knownNames = [...new Set(namedScorers.map(scorer => scorer.name))].filter(matchesText);
  const players = playersQuery.data?.filter(player => matchesText(player.displayName)) ?? [];
  const exactMatch = [
    ...players.map(buildMemberScorer),
    ...knownNames.map(name => ({ userId: null, name })),
  ].find(({ name }) => normalizeName(name) === normalizeName(typedName));
  const submitText = (): void => {
    if (exactMatch) {
      onSelect(exactMatch);
    } else if (typedName !== '' && playersQuery.data && players.length + knownNames.length === 0) {
      selectName(typedName);
    }
  };

  return (
    <>
      <Toolbar>
        <TextField
          label={t('leagueAdmin.results.scorerSearch')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submitText}
        />
      </Toolbar>
      <QueryView query={playersQuery}>
        {() => (
          <ScrollContent>
            {typedName === '' && players.length + knownNames.length === 0 ? (
              <EmptyState
                icon="soccer"
                title={t('leagueAdmin.results.noPlayersTitle')}
                message={t('leagueAdmin.results.noPlayersMessage')}
              />
            ) : (
              <ListGroup>
                {players.map(player => (
                  <PlayerRow
                    key={player.id}
                    player={player}
                    trailing={false}
                    onPress={() => onSelect(buildMemberScorer(player))}
                  />
                ))}
                {knownNames.map(name => (
                  <ListRow
                    key={name}
                    title={name}
                    leading={<Avatar player={{ id: name, displayName: name }} />}
                    trailing={false}
                    onPress={() => selectName(name)}
                  />
                ))}
                {typedName !== '' && !exactMatch && (
                  <ListRow
                    icon="plus"
                    title={t('leagueAdmin.results.useName', { name: typedName })}
                    subtitle={t('leagueAdmin.results.useNameHint')}
                    trailing={false}
                    onPress={() => selectName(typedName)}
                  />
                )}
              </ListGroup>
            )}
            <ShowMoreButton query={playersQuery} />
          </ScrollContent>
        )}
      </QueryView>
    </>
  );
}
