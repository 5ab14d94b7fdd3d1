export type ActivitiesRouteParams = {
  Activities: undefined;
  LogActivity: { fixtureId?: string } | undefined;
  EditActivity: { activityId: string };
};
