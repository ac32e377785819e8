/** Which of two settings of one field stands: the later, and the desktop's on a tie. */

import type { Stamp, Stamped } from './records';

/** A device's clock may be wrong, but nothing can have happened after it arrived. */
export function cappedAt(at: string, arrival: Date): string {
  return new Date(Math.max(0, Math.min(Date.parse(at), arrival.getTime()))).toISOString();
}

export function prevails(stamp: Stamp, standing: Stamp | undefined): boolean {
  if (!standing) return true;
  if (stamp.at !== standing.at) return stamp.at > standing.at;
  return stamp.by === 'desktop' || standing.by !== 'desktop';
}

/** The row with the field's stamp moved to this edit. A stamp never moves back in time. */
export function stamped<Row extends Stamped>(
  row: Row,
  field: keyof Row & string,
  stamp: Stamp,
): Row {
  const standing = row.stamps?.[field];
  const at = standing && standing.at > stamp.at ? standing.at : stamp.at;
  return { ...row, stamps: { ...row.stamps, [field]: { ...stamp, at } } };
}
