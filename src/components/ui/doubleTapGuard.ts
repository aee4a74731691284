const DOUBLE_TAP_INTERVAL_MS = 450;
const DOUBLE_TAP_RADIUS = 24;

type TouchStartEvent = {
  timeStamp: number;
  nativeEvent: { changedTouches: readonly { pageX: number; pageY: number }[] };
};

type Tap = { x: number; y: number; timeMs: number };

type DoubleTapGuard = {
  recordTouch: (event: TouchStartEvent) => void;
  /** A press without a touch, such as one from a keyboard, is always accepted. */
  acceptPress: (controlId: string) => boolean;
};

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.timeMs - first.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Rejects the second tap of a double tap when it lands on a different control, which happens when
 * the first tap opened or closed a screen, sheet or dialog. Repeated taps on one control all count.
 */
export function createDoubleTapGuard(): DoubleTapGuard {
  let pendingTap: Tap | undefined;
  let lastPress: { controlId: string; tap: Tap } | undefined;

  return {
    recordTouch({ timeStamp, nativeEvent }) {
      const touch = nativeEvent.changedTouches[0];
      pendingTap = touch && { x: touch.pageX, y: touch.pageY, timeMs: timeStamp };
    },

    acceptPress(controlId) {
      const tap = pendingTap;
      pendingTap = undefined;
      if (!tap) return true;
      if (lastPress && lastPress.controlId !== controlId && isDoubleTap(lastPress.tap, tap)) {
        return false;
      }
      lastPress = { controlId, tap };
      return true;
    },
  };
}

export const doubleTapGuard = createDoubleTapGuard();
