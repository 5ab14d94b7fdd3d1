import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { TeamSummary } from '@data/api/types';
import {
  type GenerateFixturesRequest,
  type PlannedFixture,
  useGenerateFixtures,
} from '@data/queries/fixtures';
import { formatCalendarDate, formatTime } from '@domain/dates';
import { findByes, groupByRoundAndDate } from '@domain/fixtures';
import { FixtureList, formatGroupTitle, MatchupRow, TimezoneNote } from '@ui/features/leagues';
import {
  Button,
  ConfirmSheet,
  Header,
  Row,
  Screen,
  showToast,
  StatTile,
  Text,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import type { Season } from './AdminLoaders';

type FixturePreviewProps = Season & {
  request: GenerateFixturesRequest;
  plan: PlannedFixture[];
  timezone: string;
  onBack(): void;
};
type PreviewFixture = PlannedFixture & {
  homeTeam: TeamSummary;
  awayTeam: TeamSummary;
  timezone: string;
};

function renderFixture({ homeTeam, awayTeam, startsAt, timezone }: PreviewFixture): ReactNode {
  return (
    <MatchupRow homeTeam={homeTeam} awayTeam={awayTeam}>
      <Text variant="bodyBold" isTabular isCompact>
        {formatTime(startsAt, timezone)}
      </Text>
    </MatchupRow>
  );
}

export function FixturePreview({
  league,
  fixtures,
  request,
  plan,
  timezone,
  onBack,
}: FixturePreviewProps): ReactNode {
  const goBack = useGoBack();
  const replaceSheet = useDisclosure();
  const generateFixtures = useGenerateFixtures(league.id);
  // Android's back button returns to the options, as the header's does.
  usePreventRemove(generateFixtures.isIdle || generateFixtures.isError, () => onBack());

  const teams = new Map(league.entries.map(entry => [entry.teamId, entry.team]));
  const previewFixtures = plan.flatMap((fixture): PreviewFixture[] => {
    const homeTeam = teams.get(fixture.homeTeamId);
    const awayTeam = teams.get(fixture.awayTeamId);
    return homeTeam && awayTeam ? [{ ...fixture, homeTeam, awayTeam, timezone }] : [];
  });
  const groups = groupByRoundAndDate(previewFixtures);
  const byes = findByes(previewFixtures);
  const lastGroup = groups.at(-1);

  const publishFixtures = (): void =>
    generateFixtures.mutate(request, {
      onSuccess() {
        showToast(t('leagueAdmin.generate.published'));
        goBack();
      },
    });

  return (
    <Screen
      header={
        <Header
          title={t('leagueAdmin.generate.previewTitle')}
          subtitle={league.name}
          onBack={onBack}
        />
      }
      footer={
        <Button
          label={t('leagueAdmin.generate.publish')}
          isBusy={generateFixtures.isPending}
          onPress={fixtures.length > 0 ? replaceSheet.open : publishFixtures}
        />
      }
    >
      <FixtureList
        sections={groups.map(group => ({
          title: formatGroupTitle(group),
          fixtures: group.fixtures,
          byeTeam: byes.get(group.round),
        }))}
        renderFixture={renderFixture}
        header={
          <>
            <Row>
              <StatTile value={String(groups.length)} label={t('leagueAdmin.generate.rounds')} />
              <StatTile value={String(plan.length)} label={t('leagueAdmin.generate.games')} />
              {lastGroup && (
                <StatTile
                  value={formatCalendarDate(lastGroup.date, 'dayMonth')}
                  label={t('leagueAdmin.generate.lastRound')}
                />
              )}
            </Row>
            <TimezoneNote fixture={previewFixtures[0]} />
          </>
        }
      />
      <ConfirmSheet
        title={t('leagueAdmin.generate.replaceTitle')}
        message={t('leagueAdmin.generate.replaceMessage')}
        confirmLabel={t('leagueAdmin.generate.replace')}
        onConfirm={publishFixtures}
        isOpen={replaceSheet.isOpen}
        onClose={replaceSheet.close}
      />
    </Screen>
  );
}
