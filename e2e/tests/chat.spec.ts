import type { Route } from '@playwright/test';
import { createTeam, createUser, getData } from '../support/api';
import { createMessages, getComposer, sendMessage } from '../support/chat';
import { createEvent } from '../support/events';
import { expect, getButton, getText, test } from '../support/test';

async function createTeamWithPlayer() {
  const manager = await createUser('Priya Shah');
  const player = await createUser('Leah Novak');
  return { manager, player, team: await createTeam(manager, 'Dalston City', [player]) };
}

test('two browsers chat, with typing and read marks', async ({ openApp }) => {
  const { manager, player, team } = await createTeamWithPlayer();
  const managerPage = await openApp(manager, `teams/${team.id}?tab=chat`);
  const playerPage = await openApp(player, 'chats');

  await sendMessage(managerPage, 'Who can drive?');
  await expect(getText(managerPage, /^Sent$/)).toBeVisible();
  await getButton(playerPage, /^Dalston City, 1 unread · Priya: Who can drive\?/).click();
  await expect(getText(managerPage, 'Read by 1')).toBeVisible();
  await getComposer(playerPage).fill('Three seats free');
  await expect(getText(managerPage, 'Leah is typing…')).toBeVisible();
  await getButton(playerPage, 'Send').click();

  await expect(getText(managerPage, 'Three seats free')).toBeVisible();
  await expect(getText(playerPage, 'Read by 1')).toBeVisible();
});

test('a draft survives a restart', async ({ openApp }) => {
  const { player, team } = await createTeamWithPlayer();
  const page = await openApp(player, `chats/${team.id}`);
  await getComposer(page).fill('Running late');

  await page.reload();

  await expect(getComposer(page)).toHaveValue('Running late');
});

test('an older page loads without moving the visible messages', async ({ openApp }) => {
  const { manager, player, team } = await createTeamWithPlayer();
  await createMessages(
    manager,
    team.id,
    Array.from({ length: 60 }, (_, index) => `Message ${index + 1}.`),
  );
  const page = await openApp(player, `chats/${team.id}`);
  await expect(getText(page, 'Message 60.')).toBeInViewport();
  const olderRoute = new Promise<Route>(resolve => page.route(/beforeId=/, resolve));
  const anchor = getText(page, 'Message 12.');

  await getText(page, 'Message 60.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByLabel('Loading earlier messages')).toBeInViewport({
      ratio: 1,
      timeout: 500,
    });
  }).toPass({ intervals: [100] });
  const boxBeforeLoad = await anchor.boundingBox();
  await (await olderRoute).continue();

  await expect(getText(page, 'Message 10.')).toBeVisible();
  await expect
    .poll(async () => Math.abs((await anchor.boundingBox())!.y - boxBeforeLoad!.y))
    .toBeLessThan(2);
});

test('the list follows new messages', async ({ openApp }) => {
  const { manager, player, team } = await createTeamWithPlayer();
  await createMessages(manager, team.id, ['First']);
  const page = await openApp(player, `chats/${team.id}`);
  await expect(getText(page, 'First')).toBeVisible();

  await createMessages(
    manager,
    team.id,
    Array.from({ length: 30 }, (_, index) => `Message ${index + 1}.`),
  );

  await expect(getText(page, 'Message 30.')).toBeInViewport();
});

test('a cancelled game appears as a card that opens it', async ({ openApp }) => {
  const { manager, player, team } = await createTeamWithPlayer();
  const event = await createEvent(manager, team.id);
  const page = await openApp(player, `teams/${team.id}?tab=chat`);

  await getData(
    manager.api.POST('/v1/events/{event_id}/cancel', { params: { path: { event_id: event.id } } }),
  );
  await getButton(page, /^Cancelled, Friendly/).click();

  await expect(page).toHaveURL(new RegExp(`events/${event.id}`));
});

test('a manager messages another team from its page', async ({ openApp }) => {
  const { player, team } = await createTeamWithPlayer();
  const otherManager = await createUser('Tom Reid');
  await createTeam(otherManager, 'Bow United');
  const playerPage = await openApp(player, 'chats');
  const managerPage = await openApp(otherManager, `team-profiles/${team.id}`);

  await getButton(managerPage, 'Message').click();
  await sendMessage(managerPage, 'Friendly on Sunday?');

  await expect(getText(playerPage, 'Tom: Friendly on Sunday?')).toBeVisible();
});

test('a removed member loses the open chat', async ({ openApp }) => {
  const { manager, player, team } = await createTeamWithPlayer();
  await createMessages(manager, team.id, ['Team talk']);
  const page = await openApp(player, `chats/${team.id}`);
  await expect(getText(page, 'Team talk')).toBeVisible();

  const path = { team_id: team.id, user_id: player.userId };
  await getData(manager.api.DELETE('/v1/teams/{team_id}/members/{user_id}', { params: { path } }));

  await expect(getText(page, 'Only the people in this chat can read it.')).toBeVisible();
});
