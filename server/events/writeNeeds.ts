/** The rows that each write's rule reads, as one statement. `$1` is always the write's target. */

import { transponderKey } from '../../domain/transponder';
import type { InputOf, Write, WriteKind } from '../../domain/writes';
import { selectRows } from '../database/selects';

interface Needs<Kind extends WriteKind> {
  sql: string;
  /** The values from `$2` on. */
  values?(input: InputOf<Kind>): unknown[];
}

const ENTRY_RACER = '(select racer_id from entries where id = $1)';
const ENTRY_EVENT = '(select event_id from entries where id = $1)';

/** A racer with their entries, and the sightings of their last checked transponder and of `$2`. */
function racerRows(racerId: string): string {
  return selectRows({
    racers: `t.id = ${racerId}`,
    entries: `t.racer_id = ${racerId}`,
    sightings: `t.event_id = (select event_id from racers where id = ${racerId})
      and t.id in ($2, (select transponder_read from racers where id = ${racerId}))`,
  });
}

const NEEDS: { [Kind in WriteKind]: Needs<Kind> } = {
  checkIn: { sql: selectRows({ entries: 't.id = $1' }) },
  markPresence: { sql: selectRows({ picks: 't.id = $1' }) },
  editRacer: { sql: racerRows('$1'), values: () => [''] },
  verifyMembership: { sql: racerRows(ENTRY_RACER), values: () => [''] },
  verifyTransponder: {
    sql: racerRows(ENTRY_RACER),
    values: ({ transponderId }) => [transponderKey(transponderId)],
  },
  transferClass: {
    sql: selectRows({
      // The user may work other events too, whose classes must not be found here.
      classes: `t.id = $2 and t.event_id = ${ENTRY_EVENT}`,
      entries: `t.racer_id = ${ENTRY_RACER} or (t.withdrawn and t.event_id = ${ENTRY_EVENT})`,
      motos: 't.class_id = $2 or t.id = any (array(select moto_id from picks where entry_id = $1))',
      picks: 't.entry_id = $1 or t.moto_id = any (array(select id from motos where class_id = $2))',
    }),
    values: ({ classId }) => [classId],
  },
  submitResult: {
    sql: selectRows({
      motos: 't.id = $1',
      picks: 't.moto_id = $1',
      entries: 't.withdrawn and t.event_id = (select event_id from motos where id = $1)',
    }),
  },
};

export function needsOf<Kind extends WriteKind>(write: Write<Kind>): [string, unknown[]] {
  const { sql, values }: Needs<Kind> = NEEDS[write.kind];
  return [sql, [write.targetId, ...(values?.(write.input) ?? [])]];
}
