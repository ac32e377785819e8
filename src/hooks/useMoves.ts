/** Which rows have just changed places, and which way. */

import { useEffect, useState } from 'react';
import { SECOND } from '../../domain/limits';

export type Move = 'up' | 'down' | 'added';

const MARKED_FOR = 4 * SECOND;
const NO_MOVES = new Map<string, Move>();

/** Rows that only closed up behind one that left have not moved. */
function movesBetween(before: string[], after: string[]): Map<string, Move> {
  const stayed = before.filter((id) => after.includes(id));
  const moves = new Map(
    after.filter((id) => !before.includes(id)).map((id): [string, Move] => [id, 'added']),
  );
  after
    .filter((id) => before.includes(id))
    .forEach((id, place) => {
      if (stayed[place] !== id) moves.set(id, place < stayed.indexOf(id) ? 'up' : 'down');
    });
  return moves;
}

export function useMoves(ids: string[]): ReadonlyMap<string, Move> {
  const [last, setLast] = useState({ ids, moves: NO_MOVES });
  if (last.ids.join() !== ids.join()) setLast({ ids, moves: movesBetween(last.ids, ids) });

  useEffect(() => {
    if (last.moves.size === 0) return undefined;
    const timer = setTimeout(() => setLast({ ids: last.ids, moves: NO_MOVES }), MARKED_FOR);
    return () => clearTimeout(timer);
  }, [last]);

  return last.moves;
}
