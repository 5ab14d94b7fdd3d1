import type { Page } from '@playwright/test';
import { createUser } from '../support/api';
import { captureSubmission } from '../support/forms';
import { fillField } from '../support/onboarding';
import { createRouteFixtures, LONG_NAME } from '../support/routeFixtures';
import { closeScreen, openPath, ROUTE_CASES } from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { getButton, test } from '../support/test';

type FormCase = {
  submitLabel: string | RegExp;
  /** The text to type, by field label. */
  texts?: Record<string, string>;
  makeChoices?(page: Page): Promise<void>;
};

async function selectOption(page: Page, fieldName: RegExp, optionName: string): Promise<void> {
  await getButton(page, fieldName).click();
  await page.getByRole('radio', { name: optionName }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

const FORM_CASES: Record<string, Record<string, FormCase>> = {
  player: {
    EditProfile: { submitLabel: 'Save' },
    ChangePassword: {
      submitLabel: 'Save',
      texts: { 'Current password': 'cornerflag', 'New password': 'a new password' },
    },
    Report: {
      submitLabel: 'Send report',
      makeChoices: page => page.getByRole('radio', { name: 'Spam or a scam' }).click(),
    },
    CreateTeam: { submitLabel: 'Create team', texts: { 'Team name': LONG_NAME } },
    EditTeam: { submitLabel: 'Save' },
    JoinTeam: { submitLabel: 'Join team', texts: { 'Invite code': 'K7M29QXD' } },
    CreateEvent: { submitLabel: 'Create event', texts: { Title: LONG_NAME } },
    EditEvent: { submitLabel: 'Save', texts: { Title: 'Training' } },
  },
  league: {
    CreateLeague: { submitLabel: 'Create league', texts: { 'League name': LONG_NAME } },
    EditLeague: { submitLabel: 'Save' },
    RenameLeagueTeam: { submitLabel: 'Save' },
    ClaimTeam: { submitLabel: 'Claim team', texts: { 'Claim code': 'K7M29QXD' } },
    GenerateFixtures: { submitLabel: 'Preview fixtures' },
    AddFixture: {
      submitLabel: 'Save',
      async makeChoices(page) {
        await selectOption(page, /^Home team/, LONG_NAME);
        await selectOption(page, /^Away team/, 'Buceo');
      },
    },
    MoveFixture: { submitLabel: 'Save' },
    MoveRound: { submitLabel: 'Save' },
    EnterResults: {
      submitLabel: 'Save result',
      makeChoices: page => getButton(page, 'Increase Buceo goals').click(),
    },
    AdjustPoints: {
      submitLabel: 'Save',
      texts: { Reason: 'Fielded a suspended player' },
      makeChoices: page => selectOption(page, /^Team/, LONG_NAME),
    },
  },
  venue: {
    CreateVenue: { submitLabel: 'List venue', texts: { 'Venue name': LONG_NAME } },
    EditVenue: { submitLabel: 'Save' },
    EditPitch: { submitLabel: 'Save' },
    CreateManualBooking: { submitLabel: 'Save', texts: { 'Who is it for?': LONG_NAME } },
  },
};

test.describe.configure({ mode: 'parallel' });

for (const [groupName, formCases] of Object.entries(FORM_CASES)) {
  test(`${groupName} forms while saving and after a failure`, async ({ openApp }) => {
    const { user, resolvePath } = await createRouteFixtures();
    const page = await openApp(user);
    for (const [name, { submitLabel, texts, makeChoices }] of Object.entries(formCases)) {
      await closeScreen(page);
      await openPath(page, resolvePath(ROUTE_CASES.find(route => route.name === name)!.path));
      await makeChoices?.(page);
      for (const [label, text] of Object.entries(texts ?? {})) {
        await fillField(page, label, text);
      }
      await captureSubmission(page, name, submitLabel);
      if (texts ?? makeChoices) {
        await getButton(page, 'Close').click();
        await getButton(page, 'Discard').click();
        await page.getByRole('dialog').waitFor({ state: 'detached' });
        await getButton(page, submitLabel).waitFor({ state: 'detached' });
      }
    }
  });
}

test('leaving a form with unsaved input', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam Okafor'), 'new-team');
  await fillField(page, 'Team name', LONG_NAME);
  await getButton(page, 'Close').click();
  await captureScreen(page, 'sheets/discard-changes');
});
