import { randomUUID } from 'node:crypto';

import type { Language } from '@/domain/localization/language';
import type { LocalDate } from '@/domain/time/localDate';
import type { ChimeName } from '@/services/chimes/chimes';
import type { RegionalSettings } from '@/services/device/device';
import type { PickedFile } from '@/services/files/files';
import type { ReminderOccurrence, ReminderText } from '@/services/reminders/reminders';
import type { Services } from '@/services/services';
import type { UsageEvent } from '@/services/usage/usageTracker';

/** Starts on Friday 2027-01-08 at 10:00 UTC and moves only when a test moves it. */
function createTestClock() {
  let epochMs = Date.parse('2027-01-08T10:00:00Z');
  let monotonicMs = 0;
  let timeZone = 'UTC';
  return {
    getEpochMs: () => epochMs,
    getMonotonicMs: () => monotonicMs,
    getTimeZone: () => timeZone,
    setTime(isoTimestamp: string) {
      epochMs = Date.parse(isoTimestamp);
    },
    setTimeZone(newTimeZone: string) {
      timeZone = newTimeZone;
    },
    advanceTime(durationMs: number) {
      epochMs += durationMs;
      monotonicMs += durationMs;
    },
  };
}

function createTestChimes() {
  const chimes = {
    isPrepared: false,
    playedChimes: [] as ChimeName[],
    async prepare() {
      chimes.isPrepared = true;
    },
    play(chimeName: ChimeName) {
      chimes.playedChimes.push(chimeName);
    },
  };
  return chimes;
}

function createTestDevice() {
  const device = {
    regionalSettings: {
      language: 'en',
      units: 'metric',
      uses24HourClock: null,
    } as RegionalSettings,
    createId: (): string => randomUUID(),
    getRegionalSettings: (): RegionalSettings => device.regionalSettings,
  };
  return device;
}

export function createPickedFile(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const file = {
    sizeBytes: bytes.length,
    isDisposed: false,
    readBytes: async () => bytes,
    dispose() {
      file.isDisposed = true;
    },
  };
  return file;
}

function createTestFiles() {
  const files = {
    sharedFiles: [] as { fileName: string; json: string }[],
    /** The result of `pickFile`. Null means that the user cancels. */
    fileToPick: null as PickedFile | null,
    async shareJsonFile(fileName: string, json: string) {
      files.sharedFiles.push({ fileName, json });
    },
    deleteSharedFile() {
      files.sharedFiles = [];
    },
    pickFile: async (): Promise<PickedFile | null> => files.fileToPick,
  };
  return files;
}

function createTestReminders() {
  const tapListeners = new Set<() => void>();
  const reminders = {
    isPermissionGranted: true,
    scheduledOccurrences: [] as readonly ReminderOccurrence[],
    scheduledText: null as ReminderText | null,
    dismissedDates: [] as LocalDate[],
    hasPermission: async (): Promise<boolean> => reminders.isPermissionGranted,
    requestPermission: async (): Promise<boolean> => reminders.isPermissionGranted,
    async openSystemSettings() {
      reminders.isPermissionGranted = true;
    },
    async replaceSchedule(occurrences: readonly ReminderOccurrence[], text: ReminderText) {
      reminders.scheduledOccurrences = occurrences;
      reminders.scheduledText = text;
    },
    async dismissDelivered(date: LocalDate) {
      reminders.dismissedDates.push(date);
    },
    addTapListener(listener: () => void) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    emitTap() {
      tapListeners.forEach((listener) => listener());
    },
  };
  return reminders;
}

function createTestUsageTracker() {
  const events: UsageEvent[] = [];
  return { events, track: (event: UsageEvent) => void events.push(event) };
}

/** Each utterance ends instantly. */
function createTestVoice() {
  const voice = {
    isAvailable: true,
    preparedLanguages: [] as Language[],
    spokenTexts: [] as string[],
    stopCount: 0,
    async prepare(language: Language): Promise<boolean> {
      voice.preparedLanguages.push(language);
      return voice.isAvailable;
    },
    speak(text: string) {
      if (voice.isAvailable) voice.spokenTexts.push(text);
    },
    isSpeaking: (): boolean => false,
    stop() {
      voice.stopCount += 1;
    },
  };
  return voice;
}

/** Fakes of every service. Each records its calls in plain fields. */
export function createTestServices() {
  return {
    chimes: createTestChimes(),
    clock: createTestClock(),
    device: createTestDevice(),
    files: createTestFiles(),
    reminders: createTestReminders(),
    usage: createTestUsageTracker(),
    voice: createTestVoice(),
  } satisfies Services;
}
