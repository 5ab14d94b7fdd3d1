import type { BackgroundRefresh } from '@platform/services/backgroundRefresh';

export function createFakeBackgroundRefresh(): BackgroundRefresh & { runTask(): Promise<void> } {
  let registeredTask: () => Promise<void>;
  return {
    async registerTask(task) {
      registeredTask = task;
    },
    runTask: () => registeredTask(),
  };
}
