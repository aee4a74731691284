/** An event is only a name, so it cannot carry anything that the user typed or logged. */
export type UsageEvent =
  | 'onboardingFinished'
  | 'practiceStarted'
  | 'practiceCompleted'
  | 'routineSaved'
  | 'seasonJoined'
  | 'backupExported'
  | 'backupRestored';

export type UsageSink = { send(event: UsageEvent): Promise<void> };

export type UsageTracker = { track(event: UsageEvent): void };

export const MAX_QUEUED_EVENT_COUNT = 100;

/** Sends events to `sink` in order. Drops an event when the queue is full or `sink` rejects it. */
export function createUsageTracker(sink: UsageSink): UsageTracker {
  let queuedEventCount = 0;
  let queueTail = Promise.resolve();

  return {
    track(event) {
      if (queuedEventCount >= MAX_QUEUED_EVENT_COUNT) return;
      queuedEventCount += 1;
      queueTail = queueTail
        .then(() => sink.send(event))
        .catch(() => undefined)
        .then(() => {
          queuedEventCount -= 1;
        });
    },
  };
}
