import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRefresh } from '../services/backgroundRefresh';

const MIN_INTERVAL_MINUTES = 15;

export const nativeBackgroundRefresh: BackgroundRefresh = {
  async registerTask(task) {
    const finishTask = (taskId: string): void => BackgroundFetch.finish(taskId);
    const runTask = (taskId: string): Promise<void> => task().finally(() => finishTask(taskId));

    // Android uses this after the app's process has ended.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      runTask,
      finishTask,
    );
  },
};
