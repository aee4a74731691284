import { describe, expect, test } from 'vitest';

import { createDoubleTapGuard } from './doubleTapGuard';

function buildTouch(timeStamp: number, pageX = 100) {
  return { timeStamp, nativeEvent: { changedTouches: [{ pageX, pageY: 700 }] } };
}

function createGuardAfterPress() {
  const guard = createDoubleTapGuard();
  guard.recordTouch(buildTouch(0));
  guard.acceptPress('start');
  return guard;
}

describe('a second press', () => {
  test.each([
    ['is rejected on a control that replaced the first', 'pause', buildTouch(250, 110), false],
    ['is accepted on the same control', 'start', buildTouch(250), true],
    ['is accepted at another position', 'pause', buildTouch(250, 160), true],
    ['is accepted after the double tap interval', 'pause', buildTouch(600), true],
  ])('%s', (_title, controlId, touch, expected) => {
    const guard = createGuardAfterPress();

    guard.recordTouch(touch);

    expect(guard.acceptPress(controlId)).toBe(expected);
  });

  test('is accepted without a touch', () => {
    expect(createGuardAfterPress().acceptPress('pause')).toBe(true);
  });
});
