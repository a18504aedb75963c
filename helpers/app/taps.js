const DOUBLE_TAP_MS = 400;
const SAME_SPOT_DP = 24;

/**
 * Whether a tap is the second half of a double tap, landing on a control that
 * has since taken the first one's place. Taps are `{ control, time, x, y }`;
 * one made through a screen reader has no position and never counts.
 */
export function isStrayTap(previous, tap) {
  if (!previous || previous.control === tap.control) return false;
  const distance = Math.hypot(tap.x - previous.x, tap.y - previous.y);
  const gap = Math.abs(tap.time - previous.time);
  return gap < DOUBLE_TAP_MS && distance < SAME_SPOT_DP;
}
