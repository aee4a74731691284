import { setImmediate as flushPromises } from 'node:timers/promises';

import { describe, expect, test, vi } from 'vitest';

import { createUsageTracker, MAX_QUEUED_EVENT_COUNT } from './usageTracker';

function setUpTracker() {
  const send = vi.fn().mockResolvedValue(undefined);
  return { send, tracker: createUsageTracker({ send }) };
}

describe('createUsageTracker', () => {
  test('sends events in order', async () => {
    const { send, tracker } = setUpTracker();

    tracker.track('practiceStarted');
    tracker.track('practiceCompleted');
    await flushPromises();

    expect(send.mock.calls).toEqual([['practiceStarted'], ['practiceCompleted']]);
  });

  test('drops a rejected event and sends the next', async () => {
    const { send, tracker } = setUpTracker();
    send.mockRejectedValueOnce(new Error('Offline'));

    tracker.track('routineSaved');
    tracker.track('seasonJoined');
    await flushPromises();

    expect(send.mock.calls).toEqual([['routineSaved'], ['seasonJoined']]);
  });

  test('drops events only while the queue is full', async () => {
    const { send, tracker } = setUpTracker();
    for (let index = 0; index < MAX_QUEUED_EVENT_COUNT; index += 1) tracker.track('routineSaved');

    tracker.track('backupExported');
    await flushPromises();
    tracker.track('backupRestored');
    await flushPromises();

    expect(send.mock.calls.slice(MAX_QUEUED_EVENT_COUNT)).toEqual([['backupRestored']]);
  });
});
