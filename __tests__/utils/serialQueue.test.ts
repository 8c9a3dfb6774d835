import { createSerialQueue } from '../../src/utils/serialQueue';

test('a task starts after the previous one has finished', async () => {
  const enqueue = createSerialQueue();
  const steps: string[] = [];

  void enqueue(async () => {
    await Promise.resolve();
    steps.push('first');
  });
  await enqueue(async () => steps.push('second'));

  expect(steps).toEqual(['first', 'second']);
});

test('a rejected task does not stop the queue', async () => {
  const enqueue = createSerialQueue();

  const results = await Promise.allSettled([
    enqueue(() => Promise.reject(new Error('Task failed'))),
    enqueue(() => Promise.resolve()),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
