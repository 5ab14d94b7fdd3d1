import type { ActivitiesRouteParams } from '@ui/shared/navigation/params/activities';
import type { RouteTable } from '@ui/shared/navigation/types';
import { ActivitiesScreen } from './screens/ActivitiesScreen';
import { EditActivityScreen } from './screens/EditActivityScreen';
import { LogActivityScreen } from './screens/LogActivityScreen';

export const activitiesRoutes: RouteTable<ActivitiesRouteParams> = {
  Activities: { component: ActivitiesScreen, path: 'activities' },
  LogActivity: { component: LogActivityScreen, path: 'log-activity', isModal: true },
  EditActivity: { component: EditActivityScreen, path: 'activities/:activityId', isModal: true },
};
