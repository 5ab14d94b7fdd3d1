import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { type FixtureWithScorers, useRoundFixtures, useSaveResults } from '@data/queries/results';
import { joinDetails } from '@domain/names';
import { FormLoader, FormScreen, showToast } from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { AdminLeagueLoader, UnavailableForm } from '../components/AdminLoaders';
import { ResultCard } from '../components/ResultCard';
import { buildResultDraft, buildResultRequest, type ResultDraft } from '../resultDraft';

type ResultValues = { draftsByFixtureId: Record<string, ResultDraft> };
type ResultsFormProps = {
  title: string;
  subtitle: string;
  leagueId: string;
  fixtures: FixtureWithScorers[];
  isRound: boolean;
};

function ResultsForm({ leagueId, fixtures, isRound, ...screen }: ResultsFormProps): ReactNode {
  const goBack = useGoBack();
  const saveResults = useSaveResults(leagueId);
  const form = useForm<ResultValues>({ defaultValues: { draftsByFixtureId: {} } });
  const field = useFormField(form.control, 'draftsByFixtureId');

  // On its own, a fixture without a result is saved even if it is left at 0–0.
  const hasNewResult = ({ id, status }: FixtureWithScorers): boolean =>
    id in field.value || (!isRound && status !== 'played');
  const results = fixtures
    .filter(fixture => fixture.acceptsResult && hasNewResult(fixture))
    .map(fixture =>
      buildResultRequest(fixture, field.value[fixture.id] ?? buildResultDraft(fixture)),
    );

  const setDraft = (fixtureId: string, draft: ResultDraft | null): void => {
    const otherDrafts = Object.entries(field.value).filter(([id]) => id !== fixtureId);
    field.onChange(Object.fromEntries(draft ? [...otherDrafts, [fixtureId, draft]] : otherDrafts));
    form.clearErrors('root');
  };
  const submitForm = useFormSubmit(form, async () => {
    if (results.length === 0) {
      form.setError('root', { message: t('leagueAdmin.results.nothingToSave') });
      return;
    }
    await saveResults.mutateAsync(results);
    showToast(t('leagueAdmin.results.saved', { count: results.length }));
    goBack();
  });

  return (
    <FormScreen
      {...screen}
      form={form}
      submitLabel={t('leagueAdmin.results.save', { count: isRound ? results.length : 1 })}
      onSubmit={submitForm}
    >
      {fixtures.map(fixture => (
        <ResultCard
          key={fixture.id}
          fixture={fixture}
          isInRound={isRound}
          value={field.value[fixture.id] ?? null}
          onChange={draft => setDraft(fixture.id, draft)}
        />
      ))}
    </FormScreen>
  );
}

export function EnterResultsScreen({ route }: ScreenProps<'EnterResults'>): ReactNode {
  const { leagueId, round, fixtureId } = route.params;
  const fixturesQuery = useRoundFixtures(leagueId, Number(round));
  const isRound = fixtureId === undefined;
  const title = t(isRound ? 'leagueAdmin.results.title' : 'leagueAdmin.results.enter');
  return (
    <AdminLeagueLoader leagueId={leagueId} title={title}>
      {league => (
        <FormLoader title={title} query={fixturesQuery}>
          {roundFixtures => {
            const fixtures = roundFixtures.filter(fixture => isRound || fixture.id === fixtureId);
            return fixtures.length > 0 ? (
              <ResultsForm
                title={
                  !isRound && fixtures[0]?.status === 'played'
                    ? t('leagueAdmin.results.correct')
                    : title
                }
                subtitle={joinDetails(t('leagues.round', { round }), league.name)}
                leagueId={leagueId}
                fixtures={fixtures}
                isRound={isRound}
              />
            ) : (
              <UnavailableForm
                screenTitle={title}
                icon="scoreboard-outline"
                title={t('leagueAdmin.results.emptyTitle')}
                message={t('leagueAdmin.results.emptyMessage')}
              />
            );
          }}
        </FormLoader>
      )}
    </AdminLeagueLoader>
  );
}
