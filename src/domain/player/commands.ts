import { getCurrentStep, isActive, isLeadIn, startPhase, type Timeline } from './timeline';

const REST_EXTENSION_SEC = 15;

/** From a move, goes to the next move; from a rest, to the move that it previews. */
function skipPhase(timeline: Timeline): Timeline {
  const { phase, stepIndex } = timeline.run;
  return startPhase(timeline, phase === 'work' ? stepIndex + 1 : stepIndex, 'work');
}

/** The lead-in and the first move have no previous move, so they restart. */
function startPreviousMove(timeline: Timeline): Timeline {
  const { run } = timeline;
  return startPhase(timeline, Math.max(run.stepIndex - 1, 0), isLeadIn(run) ? 'rest' : 'work');
}

function endRest(timeline: Timeline): Timeline {
  if (timeline.run.phase !== 'rest') return timeline;
  return { ...skipPhase(timeline), status: 'playing' };
}

function extendRest(timeline: Timeline): Timeline {
  const { run, phaseDurationSec } = timeline;
  if (run.phase !== 'rest') return timeline;
  return {
    ...timeline,
    run: { ...run, remainingSec: run.remainingSec + REST_EXTENSION_SEC },
    phaseDurationSec: phaseDurationSec + REST_EXTENSION_SEC,
  };
}

function toggleMirror(timeline: Timeline): Timeline {
  return { ...timeline, run: { ...timeline.run, mirrored: !timeline.run.mirrored } };
}

/** Applies to every step of the current move, since a routine can repeat a move. */
function toggleVersion(timeline: Timeline): Timeline {
  const { run } = timeline;
  const { moveId, version } = getCurrentStep(run);
  const change = { version: version === 'easier' ? 'standard' : 'easier' } as const;
  const steps = run.steps.map((step) => (step.moveId === moveId ? { ...step, ...change } : step));
  return { ...timeline, run: { ...run, steps } };
}

const COMMAND_HANDLERS = {
  play: (timeline) => ({ ...timeline, status: 'playing' }),
  pause: (timeline) => ({ ...timeline, status: 'paused' }),
  exit: (timeline) => ({ ...timeline, status: 'exited' }),
  skip: skipPhase,
  previous: startPreviousMove,
  endRest,
  extendRest,
  toggleMirror,
  toggleVersion,
} satisfies Record<string, (timeline: Timeline) => Timeline>;

export type PlayerCommand = keyof typeof COMMAND_HANDLERS;

/** Advance `timeline` to the current time first. An ended timeline ignores every command. */
export function applyCommand(timeline: Timeline, command: PlayerCommand): Timeline {
  return isActive(timeline) ? COMMAND_HANDLERS[command](timeline) : timeline;
}
