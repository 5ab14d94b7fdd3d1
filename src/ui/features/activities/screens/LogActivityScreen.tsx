import { type ReactNode, useState } from 'react';
import { v7 as generateTimeOrderedUuid } from 'uuid';
import { getServerTime } from '@data/api/serverTime';
import { type Activity, useLinkableFixtures } from '@data/queries/activities';
import { getDeviceCalendarDate } from '@domain/dates';
import { FormLoader } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { ActivityForm } from '../components/ActivityForm';

function buildNewActivity(): Activity {
  return {
    id: generateTimeOrderedUuid(),
    date: getDeviceCalendarDate(getServerTime()),
    type: 'match',
    minutes: 90,
    goals: 0,
    assists: 0,
    saves: 0,
    fixtureId: null,
    fixture: null,
    note: null,
  };
}

type LinkedActivityFormProps = { activity: Activity; fixtureId: string };

function LinkedActivityForm({ activity, fixtureId }: LinkedActivityFormProps): ReactNode {
  return (
    <FormLoader title={t('activities.log')} query={useLinkableFixtures(activity.id)}>
      {fixtures => {
        const fixture = fixtures.find(({ id }) => id === fixtureId);
        const fixtureValues = fixture && { fixture, fixtureId, date: fixture.date };
        return <ActivityForm activity={{ ...activity, ...fixtureValues }} isNew />;
      }}
    </FormLoader>
  );
}

export function LogActivityScreen({ route }: ScreenProps<'LogActivity'>): ReactNode {
  const [activity] = useState(buildNewActivity);
  const fixtureId = route.params?.fixtureId;
  return fixtureId ? (
    <LinkedActivityForm activity={activity} fixtureId={fixtureId} />
  ) : (
    <ActivityForm activity={activity} isNew />
  );
}
