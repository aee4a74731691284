import { DAYS_PER_WEEK } from '@/domain/time/localDate';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

/** The width at which every day is a full-size target. */
export const MIN_GRID_WIDTH = DAYS_PER_WEEK * MIN_TARGET_SIZE;

export const MAX_GRID_TEXT_SCALE = 1.3;
