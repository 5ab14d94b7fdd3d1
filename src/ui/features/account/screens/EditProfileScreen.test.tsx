import { screen } from '@testing-library/react-native';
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
