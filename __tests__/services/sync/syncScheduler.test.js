import { createSyncScheduler } from '../../../src/services/sync/syncScheduler';

let scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  scheduler = createSyncScheduler();
});

afterEach(() => scheduler.stopScheduling());

test('runs one pass for several requests that are waiting', async () => {
  const runPass = jest.fn(async () => true);

  await Promise.all([1, 2, 3].map(() => scheduler.schedulePass(runPass)));

  expect(runPass).toHaveBeenCalledTimes(1);
});

test('runs another pass for a request that arrives during a pass', async () => {
  const runPass = jest.fn(async () => true);
  runPass.mockImplementationOnce(async () => {
    scheduler.schedulePass(runPass);
    return true;
  });

  scheduler.schedulePass(runPass);
  await jest.runAllTimersAsync();

  expect(runPass).toHaveBeenCalledTimes(2);
});

test('doubles the retry delay from 1 s up to 60 s', async () => {
  const startSeconds = [];

  await scheduler.schedulePass(async () => {
    startSeconds.push(Date.now() / 1000);
    return false;
  });
  await jest.advanceTimersByTimeAsync(200_000);

  expect(startSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('cancels the retry when another pass succeeds', async () => {
  const runFailingPass = jest.fn(async () => false);
  await scheduler.schedulePass(runFailingPass);

  await scheduler.schedulePass(async () => true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runFailingPass).toHaveBeenCalledTimes(1);
});

test('starts no pass during an operation that runs between passes', async () => {
  const runPass = jest.fn(async () => true);
  scheduler.runBetweenPasses(() => new Promise(() => {}));

  scheduler.schedulePass(runPass);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runPass).not.toHaveBeenCalled();
});
