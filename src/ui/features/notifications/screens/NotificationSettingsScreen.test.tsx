import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({
  screenPath: 'settings/notifications',
  apiPath: '/v1/me/notification-preferences',
});

test('disables one kind of notification', async () => {
  const { api } = await renderScreen('settings/notifications');

  await fireEvent(await screen.findByRole('switch', { name: 'Nudges' }), 'valueChange', false);

  await waitFor(() =>
    expect([...api.tables.disabledNotificationKinds]).toEqual(['availabilityRequest']),
  );
});
