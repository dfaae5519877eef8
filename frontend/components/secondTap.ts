// A gloved finger often lands twice, and the second tap would hit whatever has appeared there.
import type { GestureResponderEvent } from 'react-native';
import { shield } from './shield';

const WITHIN_MS = 600;
const WITHIN_PX = 36;

let last = { x: NaN, y: NaN, at: NaN };

/** Notes a press, and says whether to drop it. A keyboard or screen reader presses at no place. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!event || !x || !y) return false;
  // The event's own time, since the first tap's work may hold the second one up.
  const sinceMs = event.timeStamp - last.at;
  const isNear = Math.max(Math.abs(x - last.x), Math.abs(y - last.y)) <= WITHIN_PX;
  if (isNear && sinceMs >= 0 && sinceMs < WITHIN_MS) return true;
  last = { x, y, at: event.timeStamp };
  shield(x, y, WITHIN_PX, WITHIN_MS);
  return false;
}
