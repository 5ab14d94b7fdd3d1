// The entry point of the browser preview. preview.html loads it after CanvasKit and the fonts.
import { AppRegistry } from 'react-native';
import { queryClient } from '@data/queries/queryClient';
import { registerApp } from '@ui/app/registerApp';
import { name as appName } from '../app.json';
import { browserServices } from './browser';
import { FakePaymentSheetHost } from './payment/FakePaymentSheetHost';

// TanStack Query's browser extension and the Playwright tests read this global.
Object.assign(globalThis, { __TANSTACK_QUERY_CLIENT__: queryClient });
AppRegistry.setWrapperComponentProvider(() => FakePaymentSheetHost);
registerApp(browserServices);
AppRegistry.runApplication(appName, {
  // @ts-expect-error react-native-web takes a DOM element where React Native takes a numeric tag.
  rootTag: document.getElementById('root'),
  initialProps: {},
});
