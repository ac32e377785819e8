/** Holds a list still while a finger is on it, so that a tap goes to the row that was pressed. */

import { useEffect, useRef, useState } from 'react';
import { SECOND } from '../../domain/limits';

// A browser sends its click just after the finger lifts, and sometimes never says that it lifted.
const AFTER_LIFTING = 0.15 * SECOND;
const LONGEST_HOLD = 5 * SECOND;

/** Spread `touchProps` on the view around the rows. */
export function useSteadyOrder<Item>(live: Item[], idOf: (item: Item) => string) {
  const [held, setHeld] = useState<Item[]>();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function releaseIn(delay: number) {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(undefined), delay);
  }

  const hasShifted = held && held.map(idOf).join() !== live.map(idOf).join();
  const items = hasShifted ? held : live;

  function press() {
    setHeld(items);
    releaseIn(LONGEST_HOLD);
  }
  const lift = () => releaseIn(AFTER_LIFTING);

  return {
    items,
    touchProps: {
      onTouchStart: press,
      onPointerDown: press,
      onTouchEnd: lift,
      onTouchCancel: lift,
      onPointerUp: lift,
    },
  };
}
