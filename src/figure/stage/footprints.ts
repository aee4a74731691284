import { type Camera, projectVector } from './camera';
import { drawPolygon } from '../drawing/path';
import type { FootPlacement } from '../pose';
import { solveFoot } from '../skeleton/leg';
import type { FeetRig, SideSign } from '../skeleton/rig';
import { addScaled, lerpVector, sumScaled } from '../vector';

const HALF_LENGTH = 0.082;
const HALF_WIDTH = 0.036;
const VERTEX_COUNT = 24;

function drawFootprint(placement: FootPlacement, sideSign: SideSign, camera: Camera): string {
  const { heel, toe, heading } = solveFoot({ ...placement, pitch: 0 }, sideSign);
  const center = lerpVector(heel, toe, 0.5);
  const across = { x: heading.z, y: 0, z: -heading.x };
  return drawPolygon(
    Array.from({ length: VERTEX_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / VERTEX_COUNT;
      const offset = sumScaled(
        heading,
        HALF_LENGTH * Math.cos(angle),
        across,
        HALF_WIDTH * Math.sin(angle),
      );
      return projectVector(camera, addScaled(center, offset, 1));
    }),
  );
}

function getDistinctContacts(placements: readonly FootPlacement[]): FootPlacement[] {
  const entries = placements
    .filter(({ lift }) => lift === 0)
    .map((foot) => [[foot.x, foot.z].map((value) => value.toFixed(2)).join(), foot] as const);
  return [...new Map(entries).values()];
}

/** A mark wherever a foot meets the floor, which shows the direction and length of a step. */
export function drawFootprints(samples: readonly FeetRig[], camera: Camera): string {
  const leftContacts = getDistinctContacts(samples.map(({ left }) => left));
  const rightContacts = getDistinctContacts(samples.map(({ right }) => right));
  return [
    ...leftContacts.map((placement) => drawFootprint(placement, 1, camera)),
    ...rightContacts.map((placement) => drawFootprint(placement, -1, camera)),
  ].join('');
}
