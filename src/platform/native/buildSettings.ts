import Config from 'react-native-config';
import type { BuildSettings } from '../services/buildSettings';

export const nativeBuildSettings: BuildSettings = {
  apiUrl: Config.API_URL ?? '',
};
