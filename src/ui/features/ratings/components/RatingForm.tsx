import type { ReactNode } from 'react';
import { ApiError } from '@data/api/errors';
import { useIsOnline } from '@data/offline/connectivity';
import type { FixtureLineups } from '@data/queries/lineups';
import type { Mutation } from '@data/queries/mutation';
import { type PlayerRating, useSaveRatings } from '@data/queries/ratings';
import {
  Banner,
  Button,
  ErrorBanner,
  Row,
  Screen,
  SegmentedControl,
  showToast,
  Text,
  Toolbar,
} from '@ui/shared/components';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { useRatingForm } from '../hooks/useRatingForm';
import { RateeList } from './RateeList';
import { RemainingTimeBadge } from './RemainingTimeBadge';
import { ScoreKeypad } from './ScoreKeypad';

type SubmitControlsProps = { ratings: PlayerRating[]; saveRatings: Mutation<PlayerRating[]> };

function SubmitControls({ ratings, saveRatings }: SubmitControlsProps): ReactNode {
  const { haptics } = usePlatform();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const count = ratings.length;
  const submitRatings = (): void =>
    saveRatings.mutate(ratings, {
      onSuccess() {
        haptics.playSuccess();
        showToast(t('ratings.sent', { count }));
        goBack();
      },
    });
  return (
    <>
      {!isOnline && <Banner icon="cloud-off-outline" message={t('ratings.offline')} />}
      {saveRatings.error instanceof ApiError && (
        <ErrorBanner message={getErrorMessage(saveRatings.error)} />
      )}
      <Button
        label={t('ratings.send', {
          count: saveRatings.isPending ? saveRatings.variables.length : count,
        })}
        isBusy={saveRatings.isPending}
        isDisabled={count === 0}
        onPress={submitRatings}
      />
    </>
  );
}

type RatingFormProps = {
  header: ReactNode;
  fixtureLineups: FixtureLineups;
  initialPlayerId?: string;
};

export function RatingForm({
  header,
  fixtureLineups,
  initialPlayerId,
}: RatingFormProps): ReactNode {
  const { fixture, ratingClosesAt } = fixtureLineups;
  const { ratees, selectedRatee, ...form } = useRatingForm(fixtureLineups, initialPlayerId);
  const saveRatings = useSaveRatings(fixture.id);
  if (!selectedRatee) {
    return null;
  }
  const teamRatees = ratees.filter(ratee => ratee.teamId === selectedRatee.teamId);
  const ratedCount = ratees.filter(ratee => ratee.score !== null).length;
  return (
    <Screen
      header={header}
      footer={
        <>
          <ScoreKeypad
            ratee={selectedRatee}
            canSkip={selectedRatee !== ratees.at(-1)}
            isDisabled={saveRatings.isPending}
            onScore={form.setScore}
            onReset={form.resetScore}
            onSkip={form.selectNextPlayer}
          />
          <SubmitControls ratings={form.unsentRatings} saveRatings={saveRatings} />
        </>
      }
    >
      <Toolbar>
        <Row>
          <Text variant="bodyStrong" isCompact flex>
            {t('ratings.progress', { ratedCount, totalCount: ratees.length })}
          </Text>
          <RemainingTimeBadge closesAt={ratingClosesAt} />
        </Row>
        {teamRatees.length < ratees.length && (
          <SegmentedControl
            options={[fixture.homeTeam, fixture.awayTeam].map(team => ({
              value: team.id,
              label: team.name,
            }))}
            value={selectedRatee.teamId}
            onChange={form.selectTeam}
          />
        )}
      </Toolbar>
      <RateeList
        key={selectedRatee.teamId}
        ratees={teamRatees}
        selectedRatee={selectedRatee}
        onSelect={form.selectPlayer}
      />
    </Screen>
  );
}
