import { AUTOSAVE_DELAY_MS, createAutosaveQueue } from '~/services/autosaveQueue';

function createQueue() {
  const savedTexts: string[] = [];
  const queue = createAutosaveQueue({ onSuccess() {}, onFailure() {}, onPendingChange() {} });
  const scheduleText = (key: string, text: string) =>
    queue.schedule(key, async () => savedTexts.push(text));
  return { queue, savedTexts, scheduleText };
}

beforeEach(() => jest.useFakeTimers());

test('saves only the latest edit of a key', async () => {
  const { savedTexts, scheduleText } = createQueue();
  scheduleText('notes', 'a');
  scheduleText('notes', 'ab');

  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  expect(savedTexts).toEqual(['ab']);
});

test('keeps an edit that arrives during a save', async () => {
  const { queue, savedTexts, scheduleText } = createQueue();
  queue.schedule('notes', async () => scheduleText('notes', 'typed meanwhile'));
  await queue.flush();

  await queue.flush();

  expect(savedTexts).toEqual(['typed meanwhile']);
});

test('runs a failed save again on the next flush', async () => {
  const { queue } = createQueue();
  queue.schedule('notes', jest.fn().mockRejectedValueOnce(new Error('Disk full')));

  expect([await queue.flush(), await queue.flush()]).toEqual([false, true]);
});

test('cancels only the saves of one job', async () => {
  const { queue, savedTexts, scheduleText } = createQueue();
  scheduleText('job-1:notes', 'cancelled');
  scheduleText('job-2:notes', 'kept');

  queue.cancel('job-1');
  await queue.flush();

  expect(savedTexts).toEqual(['kept']);
});
