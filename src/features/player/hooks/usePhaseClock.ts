import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { getCountdownSec, getPhaseElapsedSec, type Timeline } from '@/domain/player/timeline';
import { useTheme } from '@/theme/useTheme';

import { usePlayer } from './usePlayer';

const MAX_DRIFT_SEC = 0.2;

/**
 * The elapsed seconds of the current phase, interpolated on the UI thread. It only follows the
 * timeline and never advances it. The calling component must remount for each phase.
 */
export function usePhaseClock(): SharedValue<number> {
  const player = usePlayer();
  const { reduceMotion } = useTheme();
  const elapsedSec = useSharedValue(getPhaseElapsedSec(player.getTimeline()));

  useEffect(() => {
    if (reduceMotion) return;

    function synchronizeClock(timeline: Timeline): void {
      elapsedSec.set(getPhaseElapsedSec(timeline));
      if (timeline.status !== 'playing') return;
      const duration = timeline.run.remainingSec * 1000;
      elapsedSec.set(withTiming(timeline.phaseDurationSec, { duration, easing: Easing.linear }));
    }

    // Reading `elapsedSec` waits for the UI thread, so it is compared only once a second.
    function isOutOfSync(previous: Timeline, next: Timeline): boolean {
      if (next.status !== previous.status) return true;
      if (next.phaseDurationSec !== previous.phaseDurationSec) return true;
      if (getCountdownSec(next) === getCountdownSec(previous)) return false;
      return Math.abs(elapsedSec.get() - getPhaseElapsedSec(next)) > MAX_DRIFT_SEC;
    }

    let previous = player.getTimeline();
    synchronizeClock(previous);
    return player.subscribe(() => {
      const next = player.getTimeline();
      if (next.phaseId !== previous.phaseId) return;
      if (isOutOfSync(previous, next)) synchronizeClock(next);
      previous = next;
    });
  }, [player, elapsedSec, reduceMotion]);

  return elapsedSec;
}
