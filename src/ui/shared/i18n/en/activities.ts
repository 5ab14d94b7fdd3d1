export const activities = {};

export const activitiesErrors = {
  duplicate_activity: "You've already logged that game.",
};
