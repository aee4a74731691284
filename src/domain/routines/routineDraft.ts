import * as v from 'valibot';

import { type DraftStep, insertSteps } from './draftSteps';
import {
  REST_SEC_OPTIONS,
  type Routine,
  RoutineSchema,
  WORK_SEC_OPTIONS,
} from '../records/routine';

type RoutineFields = Pick<Routine, 'name' | 'moveIds' | 'workSec' | 'restSec'>;

/** A routine in the editor, which may not be valid yet. */
export type RoutineDraft = Omit<RoutineFields, 'moveIds'> & { steps: readonly DraftStep[] };

export type RoutineDraftErrors = { name?: 'emptyName' | 'longName'; steps?: 'noMoves' };

type SessionSteps = { steps: readonly { moveId: string; sec: number }[]; restSec: number };

export const EMPTY_DRAFT: RoutineDraft = { name: '', steps: [], workSec: 45, restSec: 15 };

export function createDraft({ name, moveIds, workSec, restSec }: RoutineFields): RoutineDraft {
  return { name, steps: insertSteps([], 0, moveIds), workSec, restSec };
}

function findNearestOption<Option extends number>(
  options: readonly Option[],
  value: number,
): Option {
  return options.reduce((nearest, option) =>
    Math.abs(option - value) < Math.abs(nearest - value) ? option : nearest,
  );
}

/** A routine has one timer for all moves: the option nearest to the session's mean. */
export function createDraftFromSession(
  name: string,
  { steps, restSec }: SessionSteps,
): RoutineDraft {
  const meanSec = steps.reduce((total, step) => total + step.sec, 0) / steps.length;
  return createDraft({
    name,
    moveIds: steps.map((step) => step.moveId),
    workSec: findNearestOption(WORK_SEC_OPTIONS, meanSec),
    restSec: findNearestOption(REST_SEC_OPTIONS, restSec),
  });
}

export function getRoutineFields({ name, steps, workSec, restSec }: RoutineDraft): RoutineFields {
  return { name: name.trim(), moveIds: steps.map((step) => step.moveId), workSec, restSec };
}

export function hasDraftChanged(draft: RoutineDraft, initialDraft: RoutineDraft): boolean {
  return JSON.stringify(getRoutineFields(draft)) !== JSON.stringify(getRoutineFields(initialDraft));
}

export function validateDraft(draft: RoutineDraft): RoutineDraftErrors {
  const { name, moveIds } = getRoutineFields(draft);
  const errors: RoutineDraftErrors = {};
  if (!v.is(RoutineSchema.entries.name, name)) errors.name = name ? 'longName' : 'emptyName';
  // `insertSteps` enforces the maximum, so only an empty list can be invalid.
  if (!v.is(RoutineSchema.entries.moveIds, moveIds)) errors.steps = 'noMoves';
  return errors;
}
