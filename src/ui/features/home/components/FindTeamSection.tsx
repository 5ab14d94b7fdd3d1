import type { ReactNode } from 'react';
import type { Home } from '@data/queries/home';
import { EmptyState } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function FindTeamSection({ home }: { home: Home }): ReactNode {
  const navigation = useAppNavigation();
  if (home.hasTeam) {
    return null;
  }
  return (
    <EmptyState
      icon="soccer"
      title={t('home.noTeamTitle')}
      message={t('home.noTeamMessage')}
      action={{ label: t('teams.join'), onPress: () => navigation.navigate('JoinTeam') }}
      secondaryAction={{
        label: t('teams.create'),
        onPress: () => navigation.navigate('CreateTeam'),
      }}
    />
  );
}
