import { API_URL } from '../support/addresses';
import {
  createTeam,
  createUser,
  createUserWithoutProfile,
  findInLatestMail,
  generateEmail,
  getData,
} from '../support/api';
import { captureSubmission } from '../support/forms';
import { abortRequest, interceptApi } from '../support/interception';
import { choosePhoto, fillField } from '../support/onboarding';
import { LONG_NAME, LONG_PLAYER_NAME } from '../support/routeFixtures';
import { resetQueries } from '../support/routes';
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

test('refused and failed sign-ins', async ({ openApp }) => {
  const user = await createUser('Priya Shah');
  const page = await openApp(null);
  await getButton(page, 'Create an account').click();
  await fillField(page, 'Email', user.email);
  await fillField(page, 'Password', 'another password');
  await captureSubmission(page, 'SignUp', 'Create account');
  await getButton(page, 'Create account').click();
  await getText(page, 'You already have an account').waitFor();
  await fillField(page, 'Password', 'another password');
  await captureSubmission(page, 'SignIn', 'Sign in');
  await getButton(page, 'Sign in').click();
  await getText(page, "don't match").waitFor();
  await captureScreen(page, 'accounts/sign-in-refused');
  await getButton(page, 'Forgot password?').click();
  await captureSubmission(page, 'ForgotPassword', 'Send link');
  await getButton(page, 'Close').click();
  await getButton(page, 'Email me a code').click();
  await captureSubmission(page, 'RequestCode', 'Send code');
  await getButton(page, 'Send code').click();
  await getText(page, 'Check your email').waitFor();
  const code = await findInLatestMail(user.email, /\d{6}/);
  await fillField(page, 'Six-digit code', code === '000000' ? '111111' : '000000');
  await getText(page, "That code isn't right").waitFor();
  await captureScreen(page, 'accounts/verify-code-refused');
  await fillField(page, 'Six-digit code', code);
  await getText(page, 'Choose a new password').waitFor();
  await captureScreen(page, 'accounts/new-password');
});

test('an account that does not load, and sign-in while offline', async ({ openApp }) => {
  const page = await openApp(await createUserWithoutProfile());
  await (await interceptApi(page)).setHandler(abortRequest);
  await resetQueries(page);
  await captureScreen(page, 'states/offline/ProfileSetup');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await fillField(page, 'Email', generateEmail());
  await fillField(page, 'Password', 'another password');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'states/offline/SignIn');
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
  await captureScreen(page, 'accounts/city-sheet-prompt');
  await fillField(page, 'Search cities', 'zzyzx');
  await getText(page, 'No city by that name').waitFor();
  await captureScreen(page, 'accounts/city-sheet-empty');
  await fillField(page, 'Search cities', 'colo');
  await getButton(page, 'Colombo, Sri Lanka').waitFor();
  await captureScreen(page, 'accounts/city-sheet');
  await getButton(page, 'Colombo, Sri Lanka').click();
  await captureSubmission(page, 'ProfileSetup', 'Finish');
});

test('settings', async ({ openApp }) => {
  const page = await openApp(await createUser(LONG_PLAYER_NAME), 'settings');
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

test('a profile photo', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam Okafor'), 'settings');
  await getButton(page, 'Edit profile').click();
  await choosePhoto(page, 'Choose photo');
  await getButton(page, 'Remove').click();
  await captureScreen(page, 'settings/remove-photo');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Save').click();
  await getText(page, 'Profile saved').waitFor();
  await captureScreen(page, 'settings/profile-saved');
});

test('web pages', async ({ page }) => {
  const user = await createUser('Priya Shah');
  const team = await createTeam(user, LONG_NAME);
  await page.goto(`${API_URL}/join/${team.inviteCode}`);
  await captureScreen(page, 'web/invite');
  await page.goto(`${API_URL}/reset-password`);
  await captureScreen(page, 'web/reset-expired');
  await getData(user.api.POST('/v1/auth/password-reset', { body: { email: user.email } }));
  await page.goto(await findInLatestMail(user.email, /http\S+/));
  await captureScreen(page, 'web/reset-password');
});
