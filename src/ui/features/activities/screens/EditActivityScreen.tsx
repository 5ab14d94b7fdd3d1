import { type ReactNode, useState } from 'react';
import { type Activity, useActivities } from '@data/queries/activities';
import {
  EmptyState,
  Header,
  QueryView,
  Screen,
  ScrollContent,
  SkeletonForm,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { ActivityForm } from '../components/ActivityForm';

/** Reads the activity from the list, so that a queued or cached one can be edited offline. */
export function EditActivityScreen({ route }: ScreenProps<'EditActivity'>): ReactNode {
  const goBack = useGoBack();
  const activitiesQuery = useActivities();
  const listedActivity = activitiesQuery.data?.find(({ id }) => id === route.params.activityId);
  // Kept in state, so that the form stays on screen while it closes after a deletion.
  const [activity, setActivity] = useState<Activity>();
  if (listedActivity && !activity) {
    setActivity(listedActivity);
  }

  if (activity) {
    return <ActivityForm activity={activity} />;
  }
  return (
    <Screen header={<Header title={t('activities.edit')} isModal />}>
      <QueryView query={activitiesQuery} skeleton={<SkeletonForm />}>
        {() => (
          <ScrollContent>
            <EmptyState
              icon="map-marker-question-outline"
              tone="neutral"
              title={t('common.notFoundTitle')}
              message={t('errors.not_found')}
              action={{ label: t('common.goBack'), onPress: goBack }}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
