/** Lets a screen paint what fits the viewport first, and mount the rest in a background render. */

import { useDeferredValue } from 'react';

const VIEWPORT_ROW_COUNT = 8;

/** False in the first render, then true. */
export function useDeferredMount(): boolean {
  return useDeferredValue(true, false);
}

/** The rows that fill a phone's viewport in the first render, then all of `rows`. */
export function useDeferredRows<Row>(rows: Row[]): Row[] {
  return useDeferredMount() ? rows : rows.slice(0, VIEWPORT_ROW_COUNT);
}
