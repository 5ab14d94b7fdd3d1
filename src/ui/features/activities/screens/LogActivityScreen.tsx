import { type ReactNode, useState } from 'react';
import { v7 as generateTimeOrderedUuid } from 'uuid';
import { getServerTime } from '@data/api/serverTime';
import type { Activity } from '@data/queries/activities';
import { getDeviceCalendarDate } from '@domain/dates';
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

export function LogActivityScreen(): ReactNode {
  const [activity] = useState(buildNewActivity);
  return <ActivityForm activity={activity} isNew />;
}
