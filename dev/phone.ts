// The entry point of debug builds.
import { AppRegistry } from 'react-native';
import { nativeServices } from '@platform/native';
import { registerApp } from '@ui/app/registerApp';
import { fakePaymentSheet } from './payment/fakePaymentSheet';
import { FakePaymentSheetHost } from './payment/FakePaymentSheetHost';

const DEV_API_URL = 'http://localhost:8000';
const { buildSettings } = nativeServices;

AppRegistry.setWrapperComponentProvider(() => FakePaymentSheetHost);
registerApp({
  ...nativeServices,
  buildSettings: { ...buildSettings, apiUrl: buildSettings.apiUrl || DEV_API_URL },
  paymentSheet: fakePaymentSheet,
});
