import type { ReactNode } from 'react';
import { EmptyState } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { TabParams } from '@ui/shared/navigation/types';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function AgendaEmptyState(): ReactNode {
  const navigation = useAppNavigation();
  const openTab = (screen: keyof TabParams): void =>
    navigation.navigate('Tabs', { screen }, { pop: true });
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('events.agenda.emptyTitle')}
      message={t('events.agenda.emptyMessage')}
      action={{ label: t('events.agenda.bookPitch'), onPress: () => openTab('FieldsTab') }}
      secondaryAction={{ label: t('events.agenda.openTeams'), onPress: () => openTab('TeamsTab') }}
    />
  );
}
