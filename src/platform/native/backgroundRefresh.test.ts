import BackgroundFetch from 'react-native-background-fetch';
import { nativeBackgroundRefresh } from './backgroundRefresh';

// The library ships no mock.
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

async function registerAndGetHeadlessTask(task: () => Promise<void>) {
  jest.clearAllMocks();
  await nativeBackgroundRefresh.registerTask(task);
  return jest.mocked(BackgroundFetch.registerHeadlessTask).mock.calls[0]![0];
}

test('finishes a headless task that throws', async () => {
  const runHeadlessTask = await registerAndGetHeadlessTask(() =>
    Promise.reject(new Error('task failed')),
  );

  await expect(runHeadlessTask({ taskId: 'task-1', timeout: false })).rejects.toThrow(
    'task failed',
  );

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes on timeout without running the task again', async () => {
  const task = jest.fn();
  const runHeadlessTask = await registerAndGetHeadlessTask(task);

  await runHeadlessTask({ taskId: 'task-1', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
