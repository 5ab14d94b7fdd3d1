import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { enqueueWrite } from '@data/offline/writeQueue';
import { queryClient } from '@data/queries/queryClient';
import { ACTIVITY_FIXTURE, buildActivity } from '@test/factories/stats';
import { pressButton } from '@test/interactions';
import { configureTestEnvironment } from '@test/renderScreen';
import { showToast, useToastStore } from '@ui/shared/components';
import { RejectedWriteNotice } from './RejectedWriteNotice';

const ACTIVITY_PATH = '/v1/activities/{activity_id}';
const TITLE = "Your activity on Sun 3 Jan wasn't saved";

async function renderRejectedActivity() {
  const { api } = await configureTestEnvironment();
  api.setError('put', ACTIVITY_PATH, { status: 409, code: 'duplicate_activity' });
  const activity = buildActivity({ fixtureId: ACTIVITY_FIXTURE.id, fixture: ACTIVITY_FIXTURE });
  await enqueueWrite({ kind: 'saveActivity', targetId: activity.id, activity });
  showToast('Activity saved');
  await render(
    <QueryClientProvider client={queryClient}>
      <RejectedWriteNotice />
    </QueryClientProvider>,
  );
  await screen.findByText(TITLE);
  return api;
}

test('shows the reason for a rejection', async () => {
  await renderRejectedActivity();

  expect(screen.getByText("You've already logged that game.")).toBeOnTheScreen();
});

test('hides the success toast that a rejection contradicts', async () => {
  await renderRejectedActivity();

  expect(useToastStore.getState().toast).toBeNull();
});

test('removes a dismissed rejection', async () => {
  await renderRejectedActivity();

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText(TITLE)).toBeNull());
});

test('saves a rejected activity without its fixture', async () => {
  const api = await renderRejectedActivity();
  api.setHandler('put', ACTIVITY_PATH, () => buildActivity());

  await pressButton('Save without the fixture');

  await waitFor(() =>
    expect(api.listRequestBodies('put', ACTIVITY_PATH)).toMatchObject([
      { fixtureId: 'fixture-1' },
      { fixtureId: null },
    ]),
  );
});
