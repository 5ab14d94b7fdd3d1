import type { Schemas } from '@data/api/types';
import type { Activity } from '@data/queries/activities';
import { buildActivity } from '../../factories/stats';
import { buildPage, type FakeRouter } from '../FakeRouter';

export function registerActivitiesRoutes(router: FakeRouter) {
  const activities = new Map<string, Activity>();
  const recentFixtures: Schemas['RecentFixture'][] = [];

  router.setHandler('get', '/v1/me/activities', () => buildPage([...activities.values()]));
  router.setHandler('get', '/v1/me/recent-fixtures', () => buildPage(recentFixtures));
  router.setHandler('put', '/v1/activities/{activity_id}', ({ path, body }) => {
    const activity = buildActivity({ id: path.activity_id, ...body });
    activities.set(activity.id, activity);
    return activity;
  });
  router.setHandler('delete', '/v1/activities/{activity_id}', ({ path }) => {
    activities.delete(path.activity_id);
  });
  return { activities, recentFixtures };
}
