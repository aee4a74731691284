import * as v from 'valibot';

import { IdSchema, LocalDateSchema, TimestampSchema } from './fields';
import { MAX_DURATION_SEC, type PracticeLog, PracticeSourceSchema } from './practiceLog';
import { RoutineSchema } from './routine';
import { MOVE_VERSIONS } from '../movement/moveTiming';

const RESUME_WINDOW_MS = 2 * 60 * 60 * 1000;

const SecondsSchema = v.pipe(v.number(), v.minValue(0));
const IndexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const PlayerStepSchema = v.object({
  moveId: IdSchema,
  sec: SecondsSchema,
  version: v.picklist(MOVE_VERSIONS),
});

export type PlayerStep = v.InferOutput<typeof PlayerStepSchema>;

/** The resume snapshot. It is self-contained, so editing or deleting its source cannot break it. */
export const PlayerStateSchema = v.pipe(
  v.object({
    ...PracticeSourceSchema.entries,
    sourceName: v.optional(RoutineSchema.entries.name),
    stepIndex: IndexSchema,
    /** A rest precedes the step at `stepIndex`. The rest before step 0 is the lead-in. */
    phase: v.picklist(['work', 'rest']),
    remainingSec: SecondsSchema,
    savedAt: TimestampSchema,
    /** The id of the practice log that this run produces, which makes logging idempotent. */
    logId: IdSchema,
    startDate: LocalDateSchema,
    steps: v.array(PlayerStepSchema),
    restSec: SecondsSchema,
    completedStepIndexes: v.array(IndexSchema),
    practicedSec: SecondsSchema,
    mirrored: v.boolean(),
  }),
  v.check((state) => state.stepIndex < state.steps.length),
);

export type PlayerState = v.InferOutput<typeof PlayerStateSchema>;

export function isSnapshotExpired(snapshot: PlayerState, epochMs: number): boolean {
  return epochMs - Date.parse(snapshot.savedAt) > RESUME_WINDOW_MS;
}

/** A snapshot before it receives its timestamp. */
export type PlayerRun = Omit<PlayerState, 'savedAt'>;

/** Returns null when `run` has no completed move. */
export function createPracticeLog(
  run: PlayerRun,
  status: PracticeLog['status'],
): PracticeLog | null {
  const completedSteps = run.steps.filter((_, index) => run.completedStepIndexes.includes(index));
  if (completedSteps.length === 0) return null;
  return {
    id: run.logId,
    date: run.startDate,
    sourceType: run.sourceType,
    sourceId: run.sourceId,
    sourceName: run.sourceName,
    completedMoves: completedSteps.length,
    totalMoves: run.steps.length,
    durationSec: Math.min(Math.round(run.practicedSec), MAX_DURATION_SEC),
    status,
  };
}
