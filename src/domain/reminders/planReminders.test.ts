import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { PLANNED_DAY_COUNT, planReminders, type ReminderPlanInput } from './planReminders';
import { EMPTY_REMINDER_SCHEDULE } from '../records/reminderSchedule';
import { isInQuietHours } from '../records/reminderSettings';
import { listDates } from '../time/localDate';
import { convertToLocalDateTime } from '../time/timeZone';

const HOUR_MS = 3_600_000;

const timeArbitrary = fc.constantFrom('07:30', '09:00', '12:15', '18:00', '21:00', '21:59');

const timeZoneArbitrary = fc.constantFrom(
  'America/Los_Angeles',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** Two days before each of the daylight saving transitions of the zones above. */
const startArbitrary = fc
  .constantFrom('03-12', '03-26', '04-02', '09-03', '09-24', '10-01', '10-29', '11-05')
  .map((monthAndDay) => Date.parse(`2027-${monthAndDay}T00:00Z`))
  .chain((epochMs) => fc.integer({ min: epochMs, max: epochMs + 48 * HOUR_MS }));

const inputArbitrary = fc.record({
  time: timeArbitrary,
  timeZone: timeZoneArbitrary,
  nowEpochMs: startArbitrary,
  completedDates: fc.constant([]),
});

type DeviceEvent = {
  /** Negative when the clock is set back. */
  clockShiftMs: number;
  changes: Partial<ReminderPlanInput>;
  completesPractice: boolean;
};

const eventArbitrary: fc.Arbitrary<DeviceEvent> = fc.record({
  clockShiftMs: fc.integer({ min: -12, max: 30 }).map((hours) => hours * HOUR_MS),
  changes: fc.record(
    { time: fc.option(timeArbitrary), timeZone: timeZoneArbitrary },
    { requiredKeys: [] },
  ),
  completesPractice: fc.constantFrom(false, false, false, true),
});

/** Replans after each event, and returns the reminders that came due between the events. */
function simulateDeliveries(initialInput: ReminderPlanInput, events: DeviceEvent[]) {
  let input = initialInput;
  let schedule = planReminders(EMPTY_REMINDER_SCHEDULE, input);

  return events.flatMap(({ clockShiftMs, changes, completesPractice }) => {
    const nowEpochMs = input.nowEpochMs + clockShiftMs;
    const deliveries = schedule.pendingOccurrences
      .filter(({ epochMs }) => epochMs <= nowEpochMs)
      .map(({ epochMs }) => convertToLocalDateTime(epochMs, input.timeZone))
      .map(({ date, time }) => ({ date, time, isCompleted: input.completedDates.includes(date) }));

    input = { ...input, ...changes, nowEpochMs };
    const today = convertToLocalDateTime(nowEpochMs, input.timeZone).date;
    if (completesPractice) input.completedDates = [...input.completedDates, today];
    schedule = planReminders(schedule, input);
    return deliveries;
  });
}

function assertDeliveries(assertion: (deliveries: ReturnType<typeof simulateDeliveries>) => void) {
  fc.assert(
    fc.property(
      inputArbitrary,
      fc.array(eventArbitrary, { minLength: 4, maxLength: 8 }),
      (input, events) => assertion(simulateDeliveries(input, events)),
    ),
    { numRuns: 60 },
  );
}

describe('a plan', () => {
  test('has a reminder at the chosen local time on every date after today', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const today = convertToLocalDateTime(input.nowEpochMs, input.timeZone).date;
        const laterDates = listDates(today, PLANNED_DAY_COUNT).slice(1);

        const { pendingOccurrences } = planReminders(EMPTY_REMINDER_SCHEDULE, input);

        const localDateTimes = pendingOccurrences
          .map(({ epochMs }) => convertToLocalDateTime(epochMs, input.timeZone))
          .filter(({ date }) => date !== today);
        expect(localDateTimes).toEqual(laterDates.map((date) => ({ date, time: input.time })));
      }),
    );
  });

  test("includes today only while today's time is still ahead", () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const now = convertToLocalDateTime(input.nowEpochMs, input.timeZone);

        const { pendingOccurrences } = planReminders(EMPTY_REMINDER_SCHEDULE, input);

        expect(pendingOccurrences[0]?.date === now.date).toBe(input.time > now.time);
      }),
    );
  });
});

describe('across changes of the time zone, the clock and the settings', () => {
  test('never delivers two reminders on one date', () => {
    assertDeliveries((deliveries) => {
      const dates = deliveries.map(({ date }) => date);
      expect(dates).toEqual([...new Set(dates)]);
    });
  });

  test('never delivers in quiet hours', () => {
    assertDeliveries((deliveries) => {
      expect(deliveries.filter(({ time }) => isInQuietHours(time))).toEqual([]);
    });
  });

  test('never delivers on a date with a completed practice', () => {
    assertDeliveries((deliveries) => {
      expect(deliveries.filter(({ isCompleted }) => isCompleted)).toEqual([]);
    });
  });
});
