import { enqueueRender } from './render-queue';

const { signal } = new AbortController();

test('a render starts only after the one before has ended', async () => {
  const events: string[] = [];
  const runRender = async (name: string) => {
    events.push(`start ${name}`);
    await new Promise((resolve) => setTimeout(resolve));
    events.push(`end ${name}`);
  };
  await Promise.all(['a', 'b'].map((name) => enqueueRender(signal, () => runRender(name))));
  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('a render that is aborted while it waits never starts', async () => {
  const controller = new AbortController();
  const runRender = jest.fn();
  const render = enqueueRender(controller.signal, runRender);
  controller.abort();
  await expect(render).rejects.toThrow('aborted');
  expect(runRender).not.toHaveBeenCalled();
});

test('a failed render does not stop the next', async () => {
  const results = await Promise.allSettled([
    enqueueRender(signal, () => Promise.reject(new Error('out of memory'))),
    enqueueRender(signal, async () => 'picture'),
  ]);
  expect(results[1]).toEqual({ status: 'fulfilled', value: 'picture' });
});
