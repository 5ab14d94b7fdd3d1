import { nativeServices } from './src/platform/native';
import { registerApp } from './src/ui/app/registerApp';

registerApp(nativeServices);
