import { type ReactNode, useState, useTransition } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { buildServerUrl } from '@data/api/client';
import type { PaymentSheetResult } from '@platform/services/paymentSheet';
import { Button, Field, SegmentedControl, Sheet, TextField } from '@ui/shared/components';
import { IsDarkThemeContext } from '@ui/shared/theme';
import { type SheetRequest, useSheetRequestStore } from './fakePaymentSheet';

const APPROVED_CARD = '4242 4242 4242 4242';
const TEST_CARDS = [
  { value: APPROVED_CARD, label: 'Approves' },
  { value: '4000 0000 0000 0002', label: 'Declines' },
  { value: '4000 0000 0000 0119', label: 'Times out' },
];

async function authorizeCard(
  clientSecret: string,
  cardNumber: string,
): Promise<PaymentSheetResult> {
  const response = await fetch(buildServerUrl('/dev/payments/authorize'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ clientSecret, cardNumber: cardNumber.replace(/\D/g, '') }),
  });
  const { isApproved } = await response.json();
  return isApproved ? 'authorized' : 'declined';
}

function CardSheet({ request }: { request: SheetRequest }): ReactNode {
  const [cardNumber, setCardNumber] = useState(APPROVED_CARD);
  const [isPending, startTransition] = useTransition();
  const submitCard = (): void =>
    startTransition(() =>
      authorizeCard(request.clientSecret, cardNumber).then(request.finish, () =>
        request.finish('failed'),
      ),
    );
  return (
    <IsDarkThemeContext value={request.isDark}>
      <Sheet
        title="Pay by card"
        icon="credit-card-outline"
        isOpen
        onClose={() => request.finish('cancelled')}
      >
        <TextField
          label="Card number"
          value={cardNumber}
          onChangeText={setCardNumber}
          inputMode="numeric"
        />
        <Field label="Test cards" hint="No money moves in a development build.">
          <SegmentedControl options={TEST_CARDS} value={cardNumber} onChange={setCardNumber} />
        </Field>
        <Button label={request.buttonLabel} icon="lock" isBusy={isPending} onPress={submitCard} />
      </Sheet>
    </IsDarkThemeContext>
  );
}

/** Wraps the app's root, so that the fake sheet appears above it as the native one does. */
export function FakePaymentSheetHost({ children }: { children?: ReactNode }): ReactNode {
  const { request } = useSheetRequestStore();
  return (
    <SafeAreaProvider>
      {children}
      {request && <CardSheet request={request} />}
    </SafeAreaProvider>
  );
}
