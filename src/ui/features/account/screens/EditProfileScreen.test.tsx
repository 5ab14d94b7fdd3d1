import { screen } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

test('saves the trimmed name with the unchanged fields', async () => {
  const { api } = await renderScreen('settings/profile');

  await fillField('Name', ' Sam O. ');
  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(api.listRequestBodies('put', '/v1/me/profile')).toEqual([
    {
      displayName: 'Sam O.',
      birthYear: 1995,
      position: 'MID',
      foot: 'R',
      cityId: 2643743,
      visibility: 'public',
    },
  ]);
});

test('uploads nothing when photo access is denied', async () => {
  const { api, services } = await renderScreen('settings/profile');
  services.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

  await pressButton('Choose photo');

  await screen.findByText(/Allow photo access/);
  expect(api.listRequestBodies('put', '/v1/me/photo')).toEqual([]);
});

test('asks before removing the photo', async () => {
  const api = createFakeApi();
  api.tables.me.photoUrl = '/v1/photos/photo-1';
  await renderScreen('settings/profile', { api });

  await pressButton('Remove');

  expect(screen.getByRole('heading', { name: 'Remove this picture?' })).toBeOnTheScreen();
});

test('says that the form needs a signal before it is submitted', async () => {
  const api = createFakeApi();
  api.isOffline = true;

  await renderScreen('settings/profile', { api });

  expect(screen.getByText("You're offline. This needs a signal.")).toBeOnTheScreen();
});

test('stays open while it is saving', async () => {
  const api = createFakeApi();
  api.setPending('put', '/v1/me/profile');
  await renderScreen('settings/profile', { api });
  await pressButton('Save');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Edit profile' })).toBeOnTheScreen();
});
