import { WALK_FORWARD } from './walkForward';
import type { Move } from '../move';

export const WALKING_MOVES: readonly Move[] = [WALK_FORWARD];
