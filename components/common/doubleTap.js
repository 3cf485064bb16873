const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE = 40;

let previousTap = null;

/**
 * Records a press event, and reports whether it is the second tap of a double tap. The state is
 * shared by all buttons, because the first tap often moves another button under the finger.
 */
export function detectDoubleTap({ timeStamp, nativeEvent: { pageX, pageY } }) {
  const isDoubleTap =
    previousTap !== null &&
    timeStamp - previousTap.timeStamp < MAX_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < MAX_DISTANCE;
  if (!isDoubleTap) {
    previousTap = { timeStamp, pageX, pageY };
  }
  return isDoubleTap;
}
