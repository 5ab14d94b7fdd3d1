export type BackgroundRefresh = {
  /** Runs the task when the system allows, at most every 15 minutes, also with the app closed. */
  registerTask(task: () => Promise<void>): Promise<void>;
};
