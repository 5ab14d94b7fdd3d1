import { createUser, getSeededUser } from '../support/api';
import { captureSubmission } from '../support/forms';
import { fillField } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';
import { getButton, getText, test } from '../support/test';

test('scout', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam Okafor'), 'scout');
  await captureScreen(page, 'scouting/scout');
  await getButton(page, 'Any city').click();
  await fillField(page, 'Search cities', 'London');
  await captureScreen(page, 'scouting/scout-city');
  await getButton(page, /^London, /)
    .first()
    .click();
  await captureScreen(page, 'scouting/scout-filtered');
  await fillField(page, 'Search by name', 'zzzz');
  await captureScreen(page, 'scouting/scout-empty');
  await getButton(page, 'Dream teams').click();
  await captureScreen(page, 'scouting/list-empty');
  await getButton(page, 'New dream team').click();
  await captureScreen(page, 'scouting/board-empty');
  await getButton(page, 'Name').click();
  await page.getByRole('dialog').getByRole('textbox').fill('zzzz');
  await page.keyboard.press('Enter');
  await getButton(page, 'Invite').click();
  await captureScreen(page, 'scouting/board-no-players');
  await captureSubmission(page, 'DreamTeamBoard', 'Save');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'scouting/board-saved');
  await getButton(page, 'More options').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('dialog').getByRole('textbox').fill('X');
  await captureScreen(page, 'scouting/rename-invalid');
});

test('dream team', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('operator'), 'dream-teams');
  await captureScreen(page, 'scouting/list');
  await getButton(page, /^Once de la Rambla/).click();
  await captureScreen(page, 'scouting/board');
  await getButton(page, 'Fill with best').click();
  await getText(page, '11 of 11').waitFor();
  await getButton(page, /^Formation/).click();
  await page.getByRole('radio', { name: '5-3-2' }).click();
  await page.getByRole('radio', { name: 'slot 8,' }).click();
  await captureScreen(page, 'scouting/board-selected');
  await getButton(page, /^Formation/).click();
  await page.getByRole('radio', { name: '4-2-3-1' }).click();
  await getButton(page, 'Invite').click();
  await getButton(page, /^Create a new team/).waitFor();
  await captureScreen(page, 'scouting/invite');
  await getButton(page, /^Create a new team/).click();
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'scouting/invite-results');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'scouting/board-invited');
  await getButton(page, 'More options').click();
  await getButton(page, 'Share line-up').click();
  await getButton(page, 'Share').waitFor();
  await captureScreen(page, 'scouting/share');
});
