import type { PlatformServices } from '@platform/services';
import { createFakeBuildSettings } from './buildSettings';
import { createFakeCrashReporter } from './crashReporter';
import { createFakeHaptics } from './haptics';
import { createFakePhotoPicker } from './photoPicker';
import { createFakeShareSheet } from './shareSheet';
import { createFakeTokenStorage } from './tokenStorage';

export function createFakePlatformServices() {
  return {
    buildSettings: createFakeBuildSettings(),
    crashReporter: createFakeCrashReporter(),
    haptics: createFakeHaptics(),
    photoPicker: createFakePhotoPicker(),
    shareSheet: createFakeShareSheet(),
    tokenStorage: createFakeTokenStorage(),
  } satisfies PlatformServices;
}
