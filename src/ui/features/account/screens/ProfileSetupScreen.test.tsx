import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { queryClient } from '@data/queries/queryClient';
import { createFakeApi } from '@test/api/createFakeApi';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

async function renderSecondStep(api = createFakeApi()): Promise<void> {
  api.tables.me.isProfileComplete = false;
  await renderScreen('profile-setup', { api });
  await fillField('Name', 'Sam Okafor');
  await pressButton('Continue');
  await screen.findByText('Step 2 of 3');
}

test('returns to the step of a field that the server refuses', async () => {
  const api = createFakeApi();
  api.setError('put', '/v1/me/profile', {
    status: 422,
    code: 'below_minimum_age',
    fields: { birthYear: '' },
  });
  await renderSecondStep(api);

  await pressButton('Continue');
  await pressButton('Finish');

  expect(await screen.findByText(/You need to be at least 13/)).toBeOnTheScreen();
});

test('offers to sign out when the account does not load', async () => {
  const { api } = await renderScreen('');
  api.setError('get', '/v1/me', { status: 500, code: 'internal_error' });

  await act(() => queryClient.resetQueries({ queryKey: ['me'] }));

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test("Android's back button opens the previous step", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSecondStep();
  const [, pressBackButton] = addListener.mock.lastCall!;

  await act(() => pressBackButton({ type: 'hardwareBackPress', timeStamp: 0 } as never));

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  platform.restore();
});
