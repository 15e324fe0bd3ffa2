import BackgroundFetch from 'react-native-background-fetch';

import { createBackgroundTaskService } from './backgroundTask';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
  stop: jest.fn(),
}));

const TASK_ID = 'fetch-1';
const backgroundFetch = jest.mocked(BackgroundFetch);
const task = jest.fn<Promise<void>, []>();

function createService() {
  const service = createBackgroundTaskService();
  service.register(task);
  return service;
}

function emitHeadlessEvent(event: { timeout: boolean }) {
  return backgroundFetch.registerHeadlessTask.mock.lastCall?.[0]({ taskId: TASK_ID, ...event });
}

beforeEach(() => {
  jest.resetAllMocks();
  backgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

afterEach(() => jest.restoreAllMocks());

describe('a headless event', () => {
  test('finishes only after the task completes', async () => {
    const steps: string[] = [];
    task.mockImplementation(async () => {
      await Promise.resolve();
      steps.push('task');
    });
    backgroundFetch.finish.mockImplementation(() => steps.push('finish'));
    createService();

    await emitHeadlessEvent({ timeout: false });

    expect(steps).toEqual(['task', 'finish']);
  });

  test('finishes when the task rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    task.mockRejectedValue(new Error('Network request failed'));
    createService();

    await emitHeadlessEvent({ timeout: false });

    expect(backgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  test('finishes without running the task on a timeout', async () => {
    createService();

    await emitHeadlessEvent({ timeout: true });

    expect(task).not.toHaveBeenCalled();
    expect(backgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });
});

describe('setEnabled', () => {
  test('schedules a task that survives termination and reboot', async () => {
    await createService().setEnabled(true);

    expect(backgroundFetch.configure.mock.lastCall?.[0]).toMatchObject({
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    });
  });

  test('runs the task on a fetch event', async () => {
    await createService().setEnabled(true);

    await backgroundFetch.configure.mock.lastCall?.[1](TASK_ID);

    expect(task).toHaveBeenCalledTimes(1);
  });

  test('finishes when a fetch event times out', async () => {
    await createService().setEnabled(true);

    backgroundFetch.configure.mock.lastCall?.[2]?.(TASK_ID);

    expect(backgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  test('schedules nothing when Background App Refresh is off', async () => {
    backgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

    await createService().setEnabled(true);

    expect(backgroundFetch.configure).not.toHaveBeenCalled();
  });

  test('stops the schedule when disabled', async () => {
    await createService().setEnabled(false);

    expect(backgroundFetch.stop).toHaveBeenCalledTimes(1);
  });
});
