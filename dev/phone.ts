// The entry point of debug builds.
import { nativeServices } from '@platform/native';
import { registerApp } from '@ui/app/registerApp';

const DEV_API_URL = 'http://localhost:8000';
const { buildSettings } = nativeServices;

registerApp({
  ...nativeServices,
  buildSettings: { ...buildSettings, apiUrl: buildSettings.apiUrl || DEV_API_URL },
});
