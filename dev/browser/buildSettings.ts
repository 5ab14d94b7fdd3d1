import type { BuildSettings } from '@platform/services/buildSettings';

export const browserBuildSettings: BuildSettings = {
  apiUrl: document.body.dataset.apiUrl ?? '',
};
