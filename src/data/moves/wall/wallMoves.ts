import { WALL_PUSH_UP } from './wallPushUp';
import { WALL_TANDEM } from './wallTandem';
import type { Move } from '../move';

export const WALL_MOVES: readonly Move[] = [WALL_PUSH_UP, WALL_TANDEM];
