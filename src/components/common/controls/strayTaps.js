export const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 20;

let lastTap = null;

// A double tap's second half lands on whatever the first half uncovered or moved under the finger,
// such as the next row's bin. A key or a screen reader has no spot, and a mouse has its own guard.
export function isStrayTap(control, event) {
  const { pageX, pageY, detail, pointerType = 'touch' } = event?.nativeEvent ?? {};
  if (pageX === undefined || detail === 0 || pointerType !== 'touch') return false;
  const at = Date.now();
  const isStray =
    lastTap !== null &&
    lastTap.control !== control &&
    Math.abs(at - lastTap.at) < DOUBLE_TAP_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < SAME_SPOT;
  if (!isStray) lastTap = { control, at, pageX, pageY };
  return isStray;
}
