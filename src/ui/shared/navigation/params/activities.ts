export type ActivitiesRouteParams = {
  Activities: undefined;
  LogActivity: undefined;
  EditActivity: { activityId: string };
};
