import type { ReactNode } from 'react';
import { useUpdateLeague } from '@data/queries/leagues';
import { showToast } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { AdminLeagueLoader } from '../components/AdminLoaders';
import { LeagueForm } from '../components/LeagueForm';

export function EditLeagueScreen({ route }: ScreenProps<'EditLeague'>): ReactNode {
  const { leagueId } = route.params;
  const goBack = useGoBack();
  const updateLeague = useUpdateLeague(leagueId);
  const title = t('leagueAdmin.form.editTitle');
  return (
    <AdminLeagueLoader leagueId={leagueId} title={title}>
      {({ name, season, city, pointsWin, pointsDraw }) => (
        <LeagueForm
          title={title}
          defaultValues={{ name, season, city, pointsWin, pointsDraw }}
          onSubmit={async request => {
            await updateLeague.mutateAsync(request);
            showToast(t('leagueAdmin.form.saved'));
            goBack();
          }}
        />
      )}
    </AdminLeagueLoader>
  );
}
