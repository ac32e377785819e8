/** The columns of an Orbits competitor list whose meaning each club defines. */

import type { Column } from './columns';
import { headerKey, type ColumnUse } from './columnUses';

export const ADDITIONAL_HEADERS = Array.from({ length: 8 }, (_, index) => `Additional${index + 1}`);
export const CLUB_HEADERS = ['Transponder2', ...ADDITIONAL_HEADERS];

const CLUB_HEADERS_BY_KEY = new Map(CLUB_HEADERS.map((header) => [headerKey(header), header]));

/** A state is appended to the hometown on import, so no racer field can restore its column. */
const PASSTHROUGH_USES: ColumnUse[] = ['ignore', 'state'];

/** The non-empty cells of passthrough club columns, by header. They are exported unchanged. */
export type ClubCells = Record<string, string>;

export function createClubCellReader(columns: Column[]): (cells: string[]) => ClubCells {
  const passthroughColumns = columns.flatMap(({ header, use, index }) => {
    const clubHeader = CLUB_HEADERS_BY_KEY.get(headerKey(header));
    return clubHeader && PASSTHROUGH_USES.includes(use) ? { header: clubHeader, index } : [];
  });
  return (cells) =>
    Object.fromEntries(
      passthroughColumns
        .map(({ header, index }) => [header, cells[index]])
        .filter(([, cell]) => cell),
    );
}
