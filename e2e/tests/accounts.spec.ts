import type { Page } from '@playwright/test';
import { createTeam, createUser, findInLatestMail, generateEmail, getData } from '../support/api';
import { choosePhoto, completeProfile, fillField, signUp } from '../support/onboarding';
import { expect, getButton, getText, test } from '../support/test';

async function signInWithCode(page: Page, email: string): Promise<void> {
  await fillField(page, 'Email', email);
  await getButton(page, 'Email me a code').click();
  await getButton(page, 'Send code').click();
  await getText(page, 'Check your email').waitFor();
  await fillField(page, 'Six-digit code', await findInLatestMail(email, /\d{6}/));
}

test('acceptance 1: a new user signs up', async ({ openApp }) => {
  const page = await openApp(null);

  await signUp(page, generateEmail());
  await completeProfile(page, 'Sam Okafor');

  await expect(getText(page, 'Find your team')).toBeVisible();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(getText(page, 'Sam Okafor')).toBeVisible();
  await expect(getText(page, 'Forward · Right foot · Montevideo')).toBeVisible();
});

test('acceptance 2: a duplicate sign-up is blocked', async ({ openApp }) => {
  const user = await createUser('Priya Shah');
  const page = await openApp(null);

  await signUp(page, user.email.toUpperCase());

  await expect(getText(page, 'You already have an account')).toBeVisible();
  await fillField(page, 'Password', 'cornerflag');
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'Hi, Priya')).toBeVisible();
});

test('an emailed code signs a new user up', async ({ openApp }) => {
  const page = await openApp(null);

  await signInWithCode(page, generateEmail());

  await expect(getText(page, 'Step 1 of 3')).toBeVisible();
});

test('code sign-in to an unconfirmed account asks for a new password', async ({ openApp }) => {
  const user = await createUser('Priya Shah');
  const page = await openApp(null);

  await signInWithCode(page, user.email);
  await fillField(page, 'New password', 'a new password');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Hi, Priya')).toBeVisible();
});

test('an emailed link resets the password', async ({ openApp }) => {
  const user = await createUser('Priya Shah');
  const page = await openApp(null);
  await fillField(page, 'Email', user.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send link').click();
  await getButton(page, 'Back to sign in').click();

  const resetPage = await page.context().newPage();
  await resetPage.goto(await findInLatestMail(user.email, /http\S+/));
  await fillField(resetPage, 'New password', 'a new password');
  await getButton(resetPage, 'Save password').click();
  await getText(resetPage, 'Password changed').waitFor();
  await fillField(page, 'Password', 'a new password');
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an invite link survives sign-up', async ({ openApp }) => {
  const team = await createTeam(await createUser('Priya Shah'), 'Dalston City');
  const page = await openApp(null, `join/${team.inviteCode}`);

  await signUp(page, generateEmail());
  await completeProfile(page, 'Sam Okafor');
  await getButton(page, 'Join team').click();

  await expect(getText(page, "You've joined Dalston City")).toBeVisible();
});

test('a picked photo replaces the default avatar', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam Okafor'), 'settings/profile');

  await choosePhoto(page, 'Choose photo');

  await expect(page.locator('img[src*="/v1/photos/"]')).toHaveJSProperty('naturalHeight', 512);
});

test('a manager hands the team over and deletes their account', async ({ openApp }) => {
  const manager = await createUser('Priya Shah');
  const successor = await createUser('Tom Reid');
  await createTeam(manager, 'Dalston City', [await createUser('Leah Novak'), successor]);
  const page = await openApp(manager, 'settings');

  await getButton(page, 'Delete account').click();
  await getButton(page, /^Dalston City/).click();
  await getButton(page, /^Tom Reid/).click();
  await expect(getText(page, 'Only you run these')).toBeHidden();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await getData(successor.api.GET('/v1/me/teams'))).items).toMatchObject([
    { myRole: 'manager', memberCount: 2 },
  ]);
});
