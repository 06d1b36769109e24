// A tap often puts another control under the finger: Stop for Send, the next card's Known. The
// second half of a double tap must not press that one, so the guard is shared by all controls.
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
const SAME_PLACE = 24;

let last = { at: -Infinity, x: 0, y: 0 };

export function singleTap(onPress: () => unknown): (event?: GestureResponderEvent) => void {
  return (event) => {
    // A press from a keyboard or a screen reader has no place. A mouse counts its own clicks.
    const {
      pageX: x = NaN,
      pageY: y = NaN,
      detail: clicks,
    }: { pageX?: number; pageY?: number; detail?: number } = event?.nativeEvent ?? {};
    const at = performance.now();
    const isSecondHalf =
      at - last.at < DOUBLE_TAP_MS &&
      Math.hypot(x - last.x, y - last.y) < SAME_PLACE &&
      (clicks ?? 2) > 1;
    if (isSecondHalf) return;
    last = { at, x, y };
    onPress();
  };
}
