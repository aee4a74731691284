import { defineMove } from '../defineMove';
import { HANG, placeHand } from '../vocabulary/hands';
import { BALL_ONLY, createEvenStance, PARALLEL, SOFT, SUNK, UPRIGHT } from '../vocabulary/stances';

const TEXT = 'movesStanding.wildGoose';

const HEELS_RAISED = createEvenStance({ ...PARALLEL.left, ...BALL_ONLY }, UPRIGHT);

export const WILD_GOOSE = defineMove({
  id: 'wild-goose',
  text: TEXT,
  traditionalName: { chinese: '大雁飞翔', pinyin: 'dà yàn fēi xiáng' },
  position: 'standing',
  pattern: 'symmetric',
  bestAngle: 'front',
  defaultSec: 48,
  loads: ['shoulders', 'knees', 'balance'],
  poses: [
    {
      seconds: 1.8,
      breath: 'exhale',
      stance: PARALLEL,
      sink: SUNK,
      leftHand: HANG,
      easier: { sink: SOFT },
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.lift`,
      stance: PARALLEL,
      leftHand: placeHand('ribs', 'wide', ['down', 'inward', 'inward'], { offset: { y: 0.02 } }),
      easier: { leftHand: placeHand('belly', 'wide', ['down', 'inward', 'inward']) },
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.rise`,
      isStill: true,
      stance: HEELS_RAISED,
      leftHand: placeHand('brow', 'wide', ['down', 'down', 'inward'], {
        offset: { x: -0.02, y: -0.03, z: -0.03 },
      }),
      easier: {
        cue: `${TEXT}.cues.standTall`,
        stance: PARALLEL,
        leftHand: placeHand('shoulder', 'wide', ['down', 'inward'], { offset: { y: -0.04 } }),
      },
    },
    {
      seconds: 2.2,
      breath: 'exhale',
      cue: `${TEXT}.cues.lower`,
      stance: PARALLEL,
      sink: SOFT,
      leftHand: placeHand('ribs', 'wide', ['down', 'down', 'outward'], {
        offset: { x: -0.03, y: 0.03 },
        fingers: ['outward', 'outward', 'up'],
      }),
      easier: {
        sink: UPRIGHT,
        leftHand: placeHand('belly', 'wide', 'down', { offset: { x: -0.07 }, fingers: 'outward' }),
      },
    },
  ],
});
