import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { anchorHand, LAP, placeHandOnThigh } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesYoga.chairHamstring';
/** Both hands rest on the bent leg, so nothing presses on the straight knee. */
const LEG_EXTENDED = {
  stance: SEATED,
  leftFoot: { z: 0.455, pitch: 58 },
  leftHand: anchorHand('room', { x: -0.04, y: 0.35, z: 0.2 }, 'down', {
    fingers: ['front', 'inward'],
    elbow: ['outward', 'down'],
  }),
  rightHand: placeHandOnThigh(0.6),
};

export const CHAIR_HAMSTRING = defineMove({
  id: 'chair-hamstring',
  text: TEXT,
  position: 'chair',
  pattern: 'sided',
  bestAngle: 'profile',
  defaultSec: 48,
  loads: ['hips', 'knees', 'back'],
  poses: [
    { seconds: 2, breath: 'exhale', stance: SEATED, leftHand: LAP },
    { seconds: 3.5, breath: 'inhale', cue: createSidedCue(`${TEXT}.cues.extend`), ...LEG_EXTENDED },
    {
      seconds: 3.5,
      breath: 'exhale',
      holdSec: 11.5,
      cue: `${TEXT}.cues.hinge`,
      holdCue: `${TEXT}.cues.hold`,
      isStill: true,
      ...LEG_EXTENDED,
      hinge: 16,
      arch: 2,
      gaze: { nod: -4 },
      easier: { cue: `${TEXT}.cues.sitTall`, hinge: 0 },
    },
    { seconds: 3, breath: 'inhale', cue: `${TEXT}.cues.release`, ...LEG_EXTENDED },
  ],
});
