import { CHAIR_CAT_COW } from './chairCatCow';
import { CHAIR_SIT_TO_STAND } from './chairSitToStand';
import type { Move } from '../move';

export const YOGA_MOVES: readonly Move[] = [CHAIR_CAT_COW, CHAIR_SIT_TO_STAND];
