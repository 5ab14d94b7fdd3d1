import { screen, userEvent } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { renderScreen } from '@test/renderScreen';

test('joins the team whose code is in the link', async () => {
  const { api } = await renderScreen('join/K7M29QXD');

  await userEvent.press(screen.getByRole('button', { name: 'Join team' }));

  expect(await screen.findByText("You've joined Marsh Athletic")).toBeOnTheScreen();
  expect(api.listRequestBodies('post', '/v1/teams/join')).toEqual([{ inviteCode: 'K7M29QXD' }]);
});

test.each([
  ['invite_expired', /Invite expired/],
  ['duplicate_membership', /already a member/],
] as const)('explains the %s error', async (code, expectedText) => {
  const api = createFakeApi();
  api.setError('post', '/v1/teams/join', { status: 409, code });
  await renderScreen('join/K7M29QXD', { api });

  await userEvent.press(screen.getByRole('button', { name: 'Join team' }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('asks before discarding a typed code', async () => {
  await renderScreen('join');
  await userEvent.type(screen.getByLabelText('Invite code'), 'K7');

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
