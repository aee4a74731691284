import type { MoveVersion } from '../movement/moveTiming';
import type { BodyArea, Profile } from '../records/profile';

type MoveDemands = { loads: readonly BodyArea[]; isOneLegged: boolean; leavesSeat: boolean };

export type VersionPreferences = Pick<Profile, 'comfort' | 'energy' | 'sensitiveAreas'>;

/** The version in which a move starts. `demands` describes its standard version. */
export function chooseMoveVersion(
  demands: MoveDemands,
  { comfort, energy, sensitiveAreas }: VersionPreferences,
): MoveVersion {
  const needsEasierVersion =
    energy === 'gentle' ||
    (demands.isOneLegged && energy !== 'moderate') ||
    (demands.leavesSeat && comfort === 'chair') ||
    demands.loads.some((area) => sensitiveAreas.includes(area));
  return needsEasierVersion ? 'easier' : 'standard';
}
