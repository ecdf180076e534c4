import { createCompilerPool, DeadlineError } from './compiler-pool.ts';

test('a task that never ends is stopped, and the one that waited behind it still runs', async () => {
  const worker = new URL('../../test/spinning-worker.js', import.meta.url);
  const pool = createCompilerPool(worker, { threads: 1, deadlineMs: 3000 });
  const [endless, next] = await Promise.allSettled([pool.run('check', 'spin'), pool.run('check', 'quick')]);
  await pool.close();
  expect(endless).toEqual({ status: 'rejected', reason: expect.any(DeadlineError) });
  expect(next).toEqual({ status: 'fulfilled', value: 'quick' });
});

test('a worker that cannot load fails the task with the cause', async () => {
  const pool = createCompilerPool(new URL('./missing-worker.js', import.meta.url));
  await expect(pool.run('check', 'quick')).rejects.toMatchObject({
    message: expect.stringContaining('missing-worker'),
  });
  await pool.close();
});

test('a tutor task waits only for the check in progress, not for those queued behind it', async () => {
  const pool = createCompilerPool(new URL('../../test/spinning-worker.js', import.meta.url), { threads: 1 });
  const completed = [];
  const tasks = [pool.run('check', 'first'), pool.run('check', 'second'), pool.run('briefTutor', 'tutor')];
  await Promise.all(tasks.map(async (task) => completed.push(await task)));
  await pool.close();
  expect(completed.at(-1)).toBe('second');
});
