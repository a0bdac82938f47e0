export const DOUBLE_TAP_MS = 400;
const FINGER_SLIP = 24;

/** Whether two `{ x, y, time }` make a double tap. A key or a screen reader presses with no position. */
export const isSecondTap = (first, second) =>
  second.x > 0 &&
  second.time - first.time < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < FINGER_SLIP;
