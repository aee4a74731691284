export type TimedSteps = { steps: readonly { sec: number }[]; restSec: number };

/** The steps plus one rest between each pair. The lead-in is not counted. */
export function getTotalSec({ steps, restSec }: TimedSteps): number {
  const workSec = steps.reduce((total, step) => total + step.sec, 0);
  return workSec + restSec * Math.max(steps.length - 1, 0);
}

/** Any positive duration is at least one minute. */
export function roundToMinutes(durationSec: number): number {
  return durationSec > 0 ? Math.max(Math.round(durationSec / 60), 1) : 0;
}
