// The sheets that no journey in the features' specs opens.
import { createRouteFixtures } from '../support/routeFixtures';
import { captureSheet } from '../support/sheets';
import { test } from '../support/test';

type SheetCase = [name: string, path: string, ...buttonNames: (string | RegExp)[]];

const SHEET_CASES: Record<string, SheetCase[]> = {
  team: [
    ['add-team', 'teams', 'Add a team'],
    ['leave-team', 'teams/:teamId?tab=settings', 'Leave team'],
    ['new-invite-code', 'teams/:teamId?tab=settings', 'Make a new code'],
    ['close-team', 'teams/:teamId?tab=settings', 'Close team'],
    ['remove-member', 'teams/:teamId?tab=members', /^Manage Maximiliano/, 'Remove from team'],
    ['date-picker', 'teams/:teamId/new-event', /^Date/],
    ['time-picker', 'teams/:teamId/new-event', /^Starts/],
    ['venue-picker', 'teams/:teamId/new-event', /^Venue/],
    ['cancel-event', 'events/:eventId', 'More options', 'Cancel this event'],
    ['new-message', 'chats', 'New message'],
  ],
  player: [
    ['player-menu', 'players/:playerId', 'More options'],
    ['block-player', 'players/:playerId', 'More options', /^Block/],
    ['invite-to-team', 'players/:otherPlayerId', 'Invite to team'],
    ['successor', 'settings/delete-account', /becomes the manager/],
    ['delete-account', 'settings/delete-account', 'Delete my account'],
    ['theme', 'settings', /^Theme/],
    ['scout-position', 'scout', /^Position/],
    ['scout-rating', 'scout', /^Minimum rating/],
    ['birth-year', 'settings/profile', /^Year of birth/],
    ['formation', 'dream-team/:dreamTeamId', /^Formation/],
    ['dream-team-menu', 'dream-team/:dreamTeamId', 'More options'],
    ['dream-team-rename', 'dream-team/:dreamTeamId', 'More options', 'Rename'],
    ['dream-team-delete', 'dream-team/:dreamTeamId', 'More options', 'Delete dream team'],
    ['dream-team-search', 'dream-team/:dreamTeamId', 'Name'],
  ],
  league: [
    ['kickoff-time', 'leagues/:leagueId/generate', 'Add a time'],
    ['skip-date', 'leagues/:leagueId/generate', 'Skip a date'],
    ['walkover', 'fixtures/:fixtureId', 'Game options', /^Award a walkover/],
    ['postpone-fixture', 'fixtures/:fixtureId', 'Game options', /^Postpone game/],
    ['cancel-fixture', 'fixtures/:fixtureId', 'Game options', /^Call off game/],
    ['table-scope', 'leagues/:leagueId?tab=table', /^Games/],
    ['close-league', 'leagues/:leagueId/manage', 'Close league'],
    ['add-admin', 'leagues/:leagueId/admins', 'Add an admin'],
    // Last, because leaving the preview asks for a confirmation.
    [
      'replace-fixtures',
      'leagues/:leagueId/generate',
      'Preview fixtures',
      /^(Replace|Publish) fixtures/,
    ],
  ],
  venue: [
    // First, because leaving the venue's screen releases the hold.
    ['booking-team', 'checkout/:holdId', /^(Just for me|For Club)/],
    ['time-of-day', 'fields', /^Time of day/],
    ['venue-date', 'venues/:venueId', 'Pick a date'],
    ['add-operator', 'venue-admin/:venueId?tab=settings', 'Add an operator'],
    ['remove-pitch', 'venue-admin/:venueId?tab=settings', 'Remove Pitch 1'],
    ['close-venue', 'venue-admin/:venueId?tab=settings', 'Close venue'],
  ],
};

test.describe.configure({ mode: 'parallel' });

for (const [groupName, sheetCases] of Object.entries(SHEET_CASES)) {
  test(`${groupName} sheets`, async ({ openApp }) => {
    const { user, resolvePath } = await createRouteFixtures();
    const page = await openApp(user);
    for (const [name, path, ...buttonNames] of sheetCases) {
      await captureSheet(page, `sheets/${name}`, resolvePath(path), ...buttonNames);
    }
  });
}
