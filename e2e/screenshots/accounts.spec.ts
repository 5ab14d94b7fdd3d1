import { API_URL } from '../support/addresses';
import {
  createTeam,
  createUser,
  createUserWithoutProfile,
  generateEmail,
  getSeededUser,
} from '../support/api';
import { fillField } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';
import { getButton, getText, test } from '../support/test';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await captureScreen(page, 'accounts/sign-in');
  await getButton(page, 'Create an account').click();
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'accounts/sign-up-invalid');
  await getButton(page, /^Community rules/).click();
  await captureScreen(page, 'accounts/rules');
  await page.goto(`/code?email=${generateEmail()}`);
  await getButton(page, 'Send code').waitFor();
  await captureScreen(page, 'accounts/request-code');
  await getButton(page, 'Send code').click();
  await fillField(page, 'Six-digit code', '4071');
  await captureScreen(page, 'accounts/verify-code');
  await page.goto(`/forgot-password?email=${generateEmail()}`);
  await getButton(page, 'Send link').waitFor();
  await captureScreen(page, 'accounts/forgot-password');
  await getButton(page, 'Send link').click();
  await captureScreen(page, 'accounts/reset-sent');
});

test('profile setup', async ({ openApp }) => {
  const page = await openApp(await createUserWithoutProfile());
  await fillField(page, 'Name', 'Sam Okafor');
  await captureScreen(page, 'accounts/setup-1');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Forward' }).click();
  await captureScreen(page, 'accounts/setup-2');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'accounts/setup-3');
  await getButton(page, /^City/).click();
  await fillField(page, 'Search cities', 'colo');
  await captureScreen(page, 'accounts/city-sheet');
});

test('settings', async ({ openApp }) => {
  const page = await openApp(
    await createUser('Maximiliano Alexandre Etcheverry Larrosa'),
    'settings',
  );
  await captureScreen(page, 'settings/settings');
  for (const [name, rowLabel, exitLabel] of [
    ['profile', 'Edit profile', 'Close'],
    ['password', 'Password', 'Close'],
    ['visibility', /^Who can see/, 'Close'],
    ['blocked-empty', 'Blocked players', 'Back'],
    ['credits', 'Data credits', 'Back'],
    ['sign-out', 'Sign out', 'Cancel'],
  ] as const) {
    await getButton(page, rowLabel).click();
    await captureScreen(page, `settings/${name}`);
    await getButton(page, exitLabel).click();
  }
});

test('friends', async ({ openApp }) => {
  await captureScreen(await openApp(await createUser('Sam Okafor'), 'friends'), 'friends/empty');
  const page = await openApp(await getSeededUser('player'), 'friends');
  await captureScreen(page, 'friends/list');
  await getButton(page, 'Find players').click();
  await fillField(page, 'Search by name or email', 'duarte');
  await getText(page, /Duarte/)
    .first()
    .waitFor();
  await captureScreen(page, 'friends/search');
});

test('web pages', async ({ page }) => {
  const team = await createTeam(await createUser('Priya Shah'), 'Dalston City');
  await page.goto(`${API_URL}/join/${team.inviteCode}`);
  await captureScreen(page, 'web/invite');
  await page.goto(`${API_URL}/reset-password`);
  await captureScreen(page, 'web/reset-expired');
});
