import type { Chimes } from './chimes/chimes';
import type { Clock } from './clock/clock';
import type { Device } from './device/device';
import type { Files } from './files/files';
import type { Reminders } from './reminders/reminders';
import type { UsageTracker } from './usage/usageTracker';
import type { Voice } from './voice/voice';

/** Everything that the app needs from its host. An entry point or a test supplies it. */
export type Services = {
  chimes: Chimes;
  clock: Clock;
  device: Device;
  files: Files;
  reminders: Reminders;
  usage: UsageTracker;
  voice: Voice;
};
