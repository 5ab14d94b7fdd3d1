export { fakePaymentSheet as browserPaymentSheet } from '../payment/fakePaymentSheet';
