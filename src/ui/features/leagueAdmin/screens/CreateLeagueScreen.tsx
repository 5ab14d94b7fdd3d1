import type { ReactNode } from 'react';
import { getServerTime } from '@data/api/serverTime';
import { useCreateLeague } from '@data/queries/leagues';
import { useMe } from '@data/queries/me';
import { IntroCard } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { LeagueForm } from '../components/LeagueForm';

export function CreateLeagueScreen({ navigation }: ScreenProps<'CreateLeague'>): ReactNode {
  const city = useMe().data?.city ?? undefined;
  const createLeague = useCreateLeague();
  const season = String(new Date(getServerTime()).getFullYear());
  return (
    <LeagueForm
      title={t('leagues.create')}
      submitLabel={t('leagueAdmin.form.create')}
      defaultValues={{ name: '', season, city, pointsWin: 3, pointsDraw: 1 }}
      onSubmit={async request => {
        const league = await createLeague.mutateAsync(request);
        navigation.replace('LeagueDetail', { leagueId: league.id });
      }}
    >
      <IntroCard
        icon="trophy-outline"
        title={t('leagueAdmin.form.headline')}
        message={t('leagueAdmin.form.message')}
      />
    </LeagueForm>
  );
}
