import { Pressable } from 'react-native';
import { isSecondTap } from '../../../utils/taps.js';

let lastTap = {};

/**
 * Every control is made from this. The second half of a double tap is ignored, because by then
 * something else can lie under the finger: "Start anyway", the next worker, or an emergency number.
 * A control that `repeats` is meant to be tapped in quick succession.
 */
export function Tappable({ onPress, repeats, ...props }) {
  return <Pressable onPress={(event) => (repeats || countsAsTap(event)) && onPress()} {...props} />;
}

function countsAsTap(event) {
  const tap = { x: event?.nativeEvent.pageX, y: event?.nativeEvent.pageY, time: event?.timeStamp };
  if (isSecondTap(lastTap, tap)) return false;
  lastTap = tap;
  return true;
}
