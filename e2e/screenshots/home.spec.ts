import { createUser, getSeededUser } from '../support/api';
import { createBookableVenue, createHold, payWithTestCard } from '../support/bookings';
import { captureScreen } from '../support/screenshots';
import { getButton, test } from '../support/test';

test('home of a new user', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam Okafor'));
  await captureScreen(page, 'home/empty');
  await getButton(page, 'Notifications').click();
  await captureScreen(page, 'home/notifications-empty');
});

test('home of a player', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'));
  await captureScreen(page, 'home/permission-prompt');
  await getButton(page, 'Not now').click();
  await captureScreen(page, 'home/permission-denied');
  await getButton(page, 'Turn on').click();
  await getButton(page, 'Allow').click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await captureScreen(page, 'home/ready');
  await getButton(page, /^Notifications/).click();
  await captureScreen(page, 'home/notifications');
  await getButton(page, 'Notification settings').click();
  await captureScreen(page, 'home/notification-settings');
});

test('home of a user with only a booking', async ({ openApp }) => {
  const user = await createUser('Sam Okafor');
  const hold = await createHold(user, await createBookableVenue());
  await payWithTestCard(await openApp(user, `checkout/${hold.id}`));
  await captureScreen(await openApp(user), 'home/booking');
});
