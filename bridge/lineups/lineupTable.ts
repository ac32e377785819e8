/** The rows of lineups.csv by column, however the operator has saved it. */

import { keysOf } from '../../domain/collections';
import { listed } from '../../domain/wording';
import { matchColumns, writtenEntries } from '../lists/columns';
import { headerKey } from '../lists/columnUses';
import { nameOf } from '../lists/riderNames';
import type { Plated } from '../lists/riders';
import { Unreadable } from '../sheets/problems';
import { readTable } from '../sheets/readTable';
import { LINEUP_HEADERS } from './lineupRows';

/** The class and the rider go by the same headers as in an entry list. */
const OWN_HEADERS = {
  race: /^(race(#|order)?|order)$/,
  label: /^(moto|heat)#?$/,
  division: /^div(ision)?#?$/,
  pick: /^((gate)?pick(#|order)?|gate|pos|position)$/,
  orderedBy: /^orderedby$/,
};

type OwnColumn = keyof typeof OWN_HEADERS;
export type LineupRow = Record<OwnColumn, string> & {
  row: number;
  className: string;
  rider: Plated;
};

function columnsOf(headers: string[]) {
  const keys = headers.map(headerKey);
  const own = keysOf(OWN_HEADERS).map(
    (name) => [name, keys.findIndex((key) => OWN_HEADERS[name].test(key))] as const,
  );
  const others = headers.map((header, index) => (own.some(([, at]) => at === index) ? '' : header));
  const shared = matchColumns(others, {});
  const has = (...uses: string[]) =>
    shared.some(({ use }) => uses.includes(use)) ||
    own.some(([name, at]) => at >= 0 && uses.includes(name));
  const missing = [
    ...(['race', 'className', 'label'] as const).filter((name) => !has(name)),
    ...(has('number', 'name', 'lastName') ? [] : (['number', 'name'] as const)),
  ];
  return { own, shared, missing };
}

export function lineupTable(text: string): { rows: LineupRow[]; endsEarly: boolean } {
  const table = readTable(text, (cells) => columnsOf(cells).missing.length === 0);
  const { own, shared, missing } = columnsOf(table.header.cells);
  if (missing.length > 0) {
    const headers = listed(missing.map((name) => LINEUP_HEADERS[name]));
    throw new Unreadable(`The header lacks ${headers}.`, table.header.row);
  }
  if (table.rows.length === 0) throw new Unreadable('There are no motos below the header.');

  const rows = table.rows.map(({ row, cells }) => {
    const [written = {}] = writtenEntries(shared, cells);
    return {
      ...(Object.fromEntries(own.map(([name, at]) => [name, cells[at] ?? ''])) as Record<
        OwnColumn,
        string
      >),
      row,
      className: written.className ?? '',
      rider: { number: written.number?.replace(/^#/, '') ?? '', ...nameOf(written) },
    };
  });
  return { rows, endsEarly: table.endsEarly };
}
