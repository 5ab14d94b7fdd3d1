// These journeys use only the app's screens, so they also pass on a server started with --no-seed.
import type { Page } from '@playwright/test';
import { addDays, formatCalendarDate, getCalendarDate } from '@domain/dates';
import { generateEmail } from '../support/api';
import { payWithTestCard } from '../support/bookings';
import { sendMessage } from '../support/chat';
import { selectTab } from '../support/leagues';
import { completeProfile, fillField, signUp } from '../support/onboarding';
import { expect, getButton, getText, type OpenApp, test } from '../support/test';

// A city that the seed and the other tests leave empty.
const CITY_LABEL = 'Rivera, Uruguay';

async function openAsNewUser(openApp: OpenApp, displayName: string): Promise<Page> {
  const page = await openApp(null);
  await signUp(page, generateEmail());
  await completeProfile(page, displayName, CITY_LABEL);
  return page;
}

async function createTeamFromHome(page: Page, name: string): Promise<void> {
  await getButton(page, 'Create a team').click();
  await fillField(page, 'Team name', name);
  await page.getByRole('switch', { name: /^Looking for players/ }).click();
  await getButton(page, 'Create team').click();
  await page.getByRole('heading', { name }).waitFor();
}

function generateName(prefix: string): string {
  return `${prefix} ${generateEmail().slice(0, 4)}`;
}

test('a new manager recruits a new player, who answers and chats', async ({ openApp }) => {
  const teamName = generateName('Frontera');
  const managerPage = await openAsNewUser(openApp, 'Priya Shah');
  await createTeamFromHome(managerPage, teamName);
  const playerPage = await openAsNewUser(openApp, 'Leah Novak');

  await selectTab(playerPage, 'Teams');
  await getButton(playerPage, `Ask to join ${teamName}`).click();
  await selectTab(managerPage, 'Members');
  await getButton(managerPage, /^Accept/).click();
  await selectTab(managerPage, 'Schedule');
  await getButton(managerPage, 'Add an event').click();
  await fillField(managerPage, 'Title', 'First game');
  await getButton(managerPage, 'Create event').click();
  await getButton(playerPage, `${teamName}, Rivera · 2 players`).click();
  await playerPage.getByRole('radio', { name: 'Yes 0' }).click();
  await selectTab(playerPage, 'Chat');
  await sendMessage(playerPage, 'See you there');

  await expect(managerPage.getByRole('radio', { name: 'Yes 1' })).toBeVisible();
  await selectTab(managerPage, 'Chat');
  await expect(getText(managerPage, 'See you there')).toBeVisible();
});

test('a new league admin admits a new team and publishes fixtures', async ({ openApp }) => {
  const leagueName = generateName('Liga');
  const teamName = generateName('Oriental');
  const adminPage = await openAsNewUser(openApp, 'Graciela Etchart');
  await selectTab(adminPage, 'Leagues');
  await getButton(adminPage, 'Add a league').click();
  await getButton(adminPage.getByRole('dialog'), 'Create a league').click();
  await fillField(adminPage, 'League name', leagueName);
  await getButton(adminPage, 'Create league').click();
  await getButton(adminPage, 'Add teams').click();
  await fillField(adminPage, 'Team name', 'Aguada');
  await getButton(adminPage, /^Add “/).click();
  await getText(adminPage, 'Aguada added').waitFor();
  await getButton(adminPage, 'Done').click();

  const managerPage = await openAsNewUser(openApp, 'Tom Reid');
  await createTeamFromHome(managerPage, teamName);
  await getButton(managerPage, 'Back').click();
  await selectTab(managerPage, 'Leagues');
  await getButton(managerPage, new RegExp(`^${leagueName}`)).click();
  await getButton(managerPage, `${leagueName} options`).click();
  await getButton(managerPage, new RegExp(`^Enter ${teamName}`)).click();
  await getButton(adminPage, 'View').click();
  await getButton(adminPage, /^Accept/).click();
  await getButton(adminPage, 'Back').click();
  await getButton(adminPage, 'Generate fixtures').click();
  await getButton(adminPage, 'Preview fixtures').click();
  await getButton(adminPage, 'Publish fixtures').click();

  await getButton(managerPage, / v /).waitFor();
  await selectTab(managerPage, 'Home');
  await expect(getText(managerPage, 'Aguada')).toBeVisible();
});

test('a new operator lists a pitch that a new player books', async ({ openApp }) => {
  const today = getCalendarDate(Date.now(), 'America/Montevideo');
  const dateLabel = formatCalendarDate(addDays(today, 3), 'long');
  const venueName = generateName('Cancha');
  const operatorPage = await openAsNewUser(openApp, 'Nora Quiroga');
  await selectTab(operatorPage, 'Me');
  await getButton(operatorPage, 'Venue admin').click();
  await getButton(operatorPage, 'List a venue').first().click();
  await fillField(operatorPage, 'Venue name', venueName);
  await getButton(operatorPage, 'List venue').click();
  await getButton(operatorPage, 'Add a pitch').click();
  await fillField(operatorPage, 'Price per slot', '1200');
  await getButton(operatorPage, 'Save').click();
  await operatorPage.getByRole('radio', { name: dateLabel }).click();

  const playerPage = await openAsNewUser(openApp, 'Sam Okafor');
  await selectTab(playerPage, 'Fields');
  await getButton(playerPage, new RegExp(`^${venueName}`)).click();
  await playerPage.getByRole('radio', { name: dateLabel }).click();
  await getButton(playerPage, /^19:00, /).click();
  await getButton(playerPage, 'Continue').click();
  await payWithTestCard(playerPage);

  await expect(getText(playerPage, 'The pitch is yours')).toBeVisible();
  await expect(getButton(operatorPage, /Sam Okafor/)).toBeVisible();
});
