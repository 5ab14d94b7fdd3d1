import type { ReactNode } from 'react';
import type { TeamSummary } from '@data/api/types';
import type { FixtureWithScorers } from '@data/queries/results';
import { formatDate, formatTime } from '@domain/dates';
import { joinDetails } from '@domain/names';
import { formatFixtureStatus, formatFixtureTitle } from '@ui/features/leagues';
import {
  Badge,
  Card,
  Chip,
  Column,
  Crest,
  Divider,
  ListGroup,
  ListRow,
  Row,
  Sheet,
  Stepper,
  Text,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { useIsNarrowScreen } from '@ui/shared/hooks/useIsNarrowScreen';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, maxFontScales, sizes } from '@ui/shared/theme';
import {
  buildResultDraft,
  type GoalScorer,
  type ResultDraft,
  type SideDraft,
} from '../resultDraft';
import { RemovableChips } from './RemovableChips';
import { ScorerPicker } from './ScorerPicker';

const MAX_GOALS = 99;

type SideEditorProps = {
  leagueId: string;
  team: TeamSummary;
  value: SideDraft;
  onChange(side: SideDraft): void;
};

function SideEditor({
  leagueId,
  team,
  value: { goals, scorers },
  onChange,
}: SideEditorProps): ReactNode {
  const scorerSheet = useDisclosure();
  const isNarrow = useIsNarrowScreen();
  const addScorer = (scorer: GoalScorer): void => {
    onChange({ goals, scorers: [...scorers, scorer] });
    scorerSheet.close();
  };
  return (
    <Column gap="sm">
      <Row>
        {!isNarrow && <Crest team={team} size="sm" />}
        <Text variant="bodyStrong" maxFontSizeMultiplier={maxFontScales.compact} flex>
          {team.name}
        </Text>
        <Stepper
          label={t('leagueAdmin.results.goals', { team: team.name })}
          value={goals}
          min={0}
          max={MAX_GOALS}
          onChange={newGoals => onChange({ goals: newGoals, scorers: scorers.slice(0, newGoals) })}
        />
      </Row>
      {goals > 0 && (
        <RemovableChips
          values={scorers}
          onChange={newScorers => onChange({ goals, scorers: newScorers })}
          getLabel={scorer => scorer.name}
          maxCount={goals}
          addLabel={t('leagueAdmin.results.addScorer')}
          addAccessibilityLabel={t('leagueAdmin.results.addScorerLabel', { team: team.name })}
          onAdd={scorerSheet.open}
        />
      )}
      <Sheet
        title={t('leagueAdmin.results.scorerTitle')}
        isOpen={scorerSheet.isOpen}
        onClose={scorerSheet.close}
        isFullHeight
      >
        <ScorerPicker leagueId={leagueId} teamId={team.id} scorers={scorers} onSelect={addScorer} />
      </Sheet>
    </Column>
  );
}

type ResultCardProps = {
  fixture: FixtureWithScorers;
  /** Null while the fixture is unchanged. */
  value: ResultDraft | null;
  onChange(draft: ResultDraft | null): void;
  /** In a round, only changed fixtures are saved, so each card shows whether it is one. */
  isInRound: boolean;
};

function DraftStatus({ fixture, value, onChange }: ResultCardProps): ReactNode {
  const title = formatFixtureTitle(fixture);
  if (value) {
    return (
      <Chip
        label={t('leagueAdmin.results.undo')}
        accessibilityLabel={t('leagueAdmin.results.undoLabel', { fixture: title })}
        icon="undo"
        onPress={() => onChange(null)}
      />
    );
  }
  if (fixture.status === 'played') {
    return (
      <Badge
        label={t(fixture.isWalkover ? 'leagues.fixture.walkover' : 'leagueAdmin.results.isSaved')}
        icon="check"
      />
    );
  }
  return (
    <Chip
      label={t('leagueAdmin.results.markGoalless')}
      accessibilityLabel={t('leagueAdmin.results.markGoallessLabel', { fixture: title })}
      onPress={() => onChange(buildResultDraft(fixture))}
    />
  );
}

export function ResultCard(props: ResultCardProps): ReactNode {
  const { fixture, value, onChange, isInRound } = props;
  const { leagueId, startsAt, timezone, status } = fixture;
  const styles = useStyles();
  if (!fixture.acceptsResult) {
    return (
      <ListGroup>
        <ListRow
          title={formatFixtureTitle(fixture)}
          titleColor="secondaryText"
          subtitle={joinDetails(
            status === 'scheduled' && t('leagueAdmin.results.notStarted'),
            formatFixtureStatus(fixture),
          )}
        />
      </ListGroup>
    );
  }
  const draft = value ?? buildResultDraft(fixture);
  return (
    <Card padding="md" gap="sm" style={isInRound && value && styles.changed}>
      <Row style={styles.header}>
        <Text variant="overline" color="secondaryText" flex>
          {status === 'postponed'
            ? formatFixtureStatus(fixture)
            : joinDetails(formatDate(startsAt, timezone), formatTime(startsAt, timezone))}
        </Text>
        {isInRound && <DraftStatus {...props} />}
      </Row>
      <SideEditor
        leagueId={leagueId}
        team={fixture.homeTeam}
        value={draft.home}
        onChange={home => onChange({ ...draft, home })}
      />
      <Divider />
      <SideEditor
        leagueId={leagueId}
        team={fixture.awayTeam}
        value={draft.away}
        onChange={away => onChange({ ...draft, away })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { minHeight: sizes.chip },
  changed: { borderColor: colors.primary },
}));
