/** The rows that each write's rule reads, as one statement. `$1` is always the write's target. */

import { transponderKey } from '../../domain/transponder';
import { WRITE_KINDS, type InputOf, type Write, type WriteKind } from '../../domain/writes';
import { selectRows } from '../database/selects';

interface Needs<Kind extends WriteKind> {
  sql: string;
  /** Whether the rule reads and changes no row but its target. */
  targetOnly?: boolean;
  /** The value of `$2`. */
  detail?(input: InputOf<Kind>): string;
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
  checkIn: { sql: selectRows({ entries: 't.id = $1' }), targetOnly: true },
  markPresence: { sql: selectRows({ picks: 't.id = $1' }), targetOnly: true },
  editRacer: { sql: racerRows('$1') },
  verifyMembership: { sql: racerRows(ENTRY_RACER) },
  verifyTransponder: {
    sql: racerRows(ENTRY_RACER),
    detail: ({ transponderId }) => transponderKey(transponderId),
  },
  transferClass: {
    sql: selectRows({
      // The user may work other events too, whose classes must not be found here.
      classes: `t.id = $2 and t.event_id = ${ENTRY_EVENT}`,
      entries: `t.racer_id = ${ENTRY_RACER} or (t.withdrawn and t.event_id = ${ENTRY_EVENT})`,
      motos: 't.class_id = $2 or t.id = any (array(select moto_id from picks where entry_id = $1))',
      picks: 't.entry_id = $1 or t.moto_id = any (array(select id from motos where class_id = $2))',
    }),
    detail: ({ classId }) => classId,
  },
  submitResult: {
    sql: selectRows({
      motos: 't.id = $1',
      picks: 't.moto_id = $1',
      entries: 't.withdrawn and t.event_id = (select event_id from motos where id = $1)',
    }),
  },
};

/** Takes a write's target, detail and kind. It runs as its caller, under row security. */
export const NEEDS_OF = `
  create or replace function needs_of(text, text, text) returns json language plpgsql as $$ begin
    ${WRITE_KINDS.map((kind) => `if $3 = '${kind}' then return (${NEEDS[kind].sql}); end if;`).join('\n')}
  end $$`;

export function detailOf<Kind extends WriteKind>(write: Write<Kind>): string | undefined {
  const needs: Needs<Kind> = NEEDS[write.kind];
  return needs.detail?.(write.input);
}

/** Whether neither write can change what the other reads, so that both can be decided at once. */
export function areIndependent(a: Write, b: Write): boolean {
  return (
    a.id !== b.id && a.targetId !== b.targetId && [a, b].every(({ kind }) => NEEDS[kind].targetOnly)
  );
}
