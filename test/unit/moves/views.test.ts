import { describe, expect, test } from 'vitest';

import { getMove, listMoves } from '@/data/moves/catalog';
import { createLoopSchedule } from '@/domain/movement/moveSchedule';
import { MOVE_VERSIONS } from '@/domain/movement/moveTiming';
import { TEACHER_VIEWS, type TeacherView } from '@/domain/records/profile';
import { drawFrame } from '@/figure/drawFrame';
import { sampleSkeleton } from '@/figure/motion/motion';
import { createAnimatedScene } from '@/figure/scene';
import { createCamera, projectVector } from '@/figure/stage/camera';

describe.each(['facing', 'behind'] as const)('in the %s view', (view) => {
  test.each([
    ['left', -1],
    ['right', 1],
  ] as const)('the %s reach is on that side of the screen', (side, expectedSign) => {
    const { versions, timing } = getMove('morning-reach');
    const { motion, stage } = createAnimatedScene(versions.standard.choreography, timing, view);

    const { leftArm, rightArm } = sampleSkeleton(motion, createLoopSchedule(timing, side), 4);
    const raisedArm = leftArm.elbow.y > rightArm.elbow.y ? leftArm : rightArm;

    expect(Math.sign(projectVector(stage.camera, raisedArm.hand.origin).x)).toBe(expectedSign);
  });
});

describe('hands held before the chest', () => {
  function drawOpenAndClose(view: TeacherView) {
    const { versions, timing } = getMove('seated-open-close');
    const { motion, stage } = createAnimatedScene(versions.standard.choreography, timing, view);
    return drawFrame(motion, stage.camera, createLoopSchedule(timing, 'left'), 0);
  }

  test('cover the trunk in the facing view', () => {
    expect(drawOpenAndClose('facing')).toMatchObject({
      backHands: '',
      frontHand: expect.stringMatching(/^M/),
    });
  });

  test('are covered by the trunk from behind', () => {
    expect(drawOpenAndClose('behind')).toMatchObject({
      backHands: expect.stringMatching(/^M/),
      frontHand: '',
    });
  });
});

test('draws the hand trails under the trunk from behind', () => {
  const { versions, timing } = getMove('cloud-hands');
  const { motion, stage } = createAnimatedScene(versions.standard.choreography, timing, 'behind');

  const frame = drawFrame(motion, stage.camera, createLoopSchedule(timing, 'left'), 1);

  expect(frame).toMatchObject({ backTrails: expect.stringMatching(/^M/), frontTrails: '' });
});

test.each(TEACHER_VIEWS)(
  'puts no counter between the viewer and the teacher in the %s view',
  (view) => {
    const obstructedMoves = listMoves().filter((move) =>
      MOVE_VERSIONS.some((version) => {
        const { choreography } = move.versions[version];
        const { prop } = choreography;
        const { near } = createCamera(view, choreography);
        return prop?.kind === 'counter' && (prop.placement === 'front' ? near.z : near.x) > 0;
      }),
    );

    expect(obstructedMoves.map((move) => move.id)).toEqual([]);
  },
);
