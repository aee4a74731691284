import { createExpoChimes } from './chimes/expoChimes';
import { createExpoClock } from './clock/expoClock';
import { createExpoDevice } from './device/expoDevice';
import { createExpoFiles } from './files/expoFiles';
import { createExpoReminders } from './reminders/expoReminders';
import type { Services } from './services';
import { createUsageTracker, type UsageSink } from './usage/usageTracker';
import { createExpoVoice } from './voice/expoVoice';

/** Calls no Expo module, so with inline requires each one loads on first use, not at launch. */
export function createExpoServices(usageSink: UsageSink): Services {
  return {
    chimes: createExpoChimes(),
    clock: createExpoClock(),
    device: createExpoDevice(),
    files: createExpoFiles(),
    reminders: createExpoReminders(),
    usage: createUsageTracker(usageSink),
    voice: createExpoVoice(),
  };
}
