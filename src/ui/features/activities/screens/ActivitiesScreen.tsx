import type { ReactNode } from 'react';
import { useActivities } from '@data/queries/activities';
import { EmptyState, Header, IconButton, PagedList, Screen } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { ActivityRow } from '../components/ActivityRow';

export function ActivitiesScreen({ navigation }: ScreenProps<'Activities'>): ReactNode {
  const logAction = {
    label: t('activities.log'),
    onPress: () => navigation.navigate('LogActivity'),
  };
  return (
    <Screen
      header={
        <Header title={t('activities.title')} actions={<IconButton icon="plus" {...logAction} />} />
      }
    >
      <PagedList
        query={useActivities()}
        getKey={activity => activity.id}
        renderItem={activity => <ActivityRow activity={activity} />}
        empty={
          <EmptyState
            icon="soccer"
            title={t('activities.emptyTitle')}
            message={t('activities.emptyMessage')}
            action={logAction}
          />
        }
      />
    </Screen>
  );
}
