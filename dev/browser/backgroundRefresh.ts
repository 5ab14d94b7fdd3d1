import type { BackgroundRefresh } from '@platform/services/backgroundRefresh';

const INTERVAL_MS = 15 * 60 * 1000;

export const browserBackgroundRefresh: BackgroundRefresh = {
  async registerTask(task) {
    setInterval(() => document.hidden && task(), INTERVAL_MS);
  },
};
