// The entry point of the browser preview. preview.html loads it after CanvasKit and the fonts.
import { AppRegistry } from 'react-native';
import { registerApp } from '@ui/app/registerApp';
import { name as appName } from '../app.json';
import { browserServices } from './browser';
import { FakePaymentSheetHost } from './payment/FakePaymentSheetHost';

AppRegistry.setWrapperComponentProvider(() => FakePaymentSheetHost);
registerApp(browserServices);
AppRegistry.runApplication(appName, {
  // @ts-expect-error react-native-web takes a DOM element where React Native takes a numeric tag.
  rootTag: document.getElementById('root'),
  initialProps: {},
});
