import { expect, test } from 'vitest';

import { getMove, listMoves } from '@/data/moves/catalog';
import { findCurrentCue, getMovePhase } from '@/domain/movement/movePhase';
import { createLoopSchedule, type MoveSchedule } from '@/domain/movement/moveSchedule';
import {
  getAdjacentStopSec,
  getPoseNumber,
  getPoseStopSec,
  type StepDirection,
} from '@/domain/movement/poseStepping';

function listStopTimes(loop: MoveSchedule, direction: StepDirection, stepCount: number) {
  let elapsedSec = 0;
  return Array.from({ length: stepCount }, () => {
    elapsedSec = getAdjacentStopSec(loop, elapsedSec, direction);
    return elapsedSec;
  });
}

test.each(listMoves())(
  'stepping through $id visits each pose in order, repeatedly',
  ({ timing }) => {
    const loop = createLoopSchedule(timing, 'left');
    const poseNumbers = timing.poses.map((_, index) => index + 1);
    const expected = [...poseNumbers, ...poseNumbers, ...poseNumbers];

    const stopTimes = listStopTimes(loop, 'next', expected.length);

    expect(stopTimes.map((timeSec) => getPoseNumber(timing, loop, timeSec))).toEqual(expected);
  },
);

test.each(listMoves())('each pose of $id stops on its own cue', ({ timing }) => {
  const loop = createLoopSchedule(timing, 'left');
  const cuedPoses = [...timing.poses.entries()].filter(([, pose]) => pose.cueIndex !== undefined);

  const cues = cuedPoses.map(([poseIndex]) =>
    findCurrentCue(loop, getPoseStopSec(loop, poseIndex)),
  );

  expect(cues.map((cue) => cue?.cueIndex)).toEqual(cuedPoses.map(([, pose]) => pose.cueIndex));
});

test('stepping back from the start wraps to the last pose', () => {
  const { timing } = getMove('opening');
  const loop = createLoopSchedule(timing, 'left');

  const stopTimes = listStopTimes(loop, 'previous', 4);

  expect(stopTimes.map((timeSec) => getPoseNumber(timing, loop, timeSec))).toEqual([3, 2, 1, 3]);
});

test('an alternating move changes sides after its last pose', () => {
  const { timing } = getMove('brush-knee');
  const loop = createLoopSchedule(timing, 'right');

  const stopTimes = listStopTimes(loop, 'next', timing.poses.length + 1).slice(-2);

  expect(stopTimes.map((timeSec) => getMovePhase(loop, timeSec).side)).toEqual(['right', 'left']);
});
