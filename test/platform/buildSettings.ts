import type { BuildSettings } from '@platform/services/buildSettings';

export function createFakeBuildSettings(): BuildSettings {
  return { apiUrl: 'https://cornerflag.example' };
}
