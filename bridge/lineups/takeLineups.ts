/** Takes the operator's race order and gate picks, even from a copy opened before the bridge's last change. */

import { hasStarted } from '../../domain/lineups';
import type { KeptMoto, Ledger } from '../ledger/ledger';
import { programOf, runningOrder } from '../ledger/program';
import { heatKey, motoOpener, previousMotos } from './motos';
import type { StatedMoto } from './readLineups';

/** Whether the riders who are in both come in the same order. */
function agree(a: string[], b: string[]): boolean {
  const shared = b.filter((id) => a.includes(id));
  return a.filter((id) => b.includes(id)).every((id, index) => id === shared[index]);
}

/** A rider with no row at all in a class may have joined it since the copy was opened. */
function namedIn(stated: StatedMoto[]): (moto: KeptMoto, entryId: string) => boolean {
  const named = new Set(stated.flatMap(({ classId, picks }) => picks.map((id) => classId + id)));
  return (moto, entryId) => named.has(moto.classId + entryId);
}

/** How many picks the file takes away and, if any, how many rows it lacks at its end. */
export function picksLost(
  ledger: Ledger,
  stated: StatedMoto[],
): { lost: number; fromTheEnd: number } {
  const { gate } = programOf(ledger);
  const isNamed = namedIn(stated);
  const statedHeats = new Set(stated.map(heatKey));
  const left = new Map<string, number>();
  for (const id of stated.flatMap(({ picks }) => picks)) left.set(id, (left.get(id) ?? 0) + 1);

  const picks = runningOrder(ledger)
    .filter((moto) => !hasStarted(moto) || statedHeats.has(heatKey(moto)))
    .flatMap((moto) =>
      gate(moto).map((id) => {
        const rows = left.get(id) ?? 0;
        left.set(id, rows - 1);
        return { hasRow: rows > 0, named: isNamed(moto, id) };
      }),
    );
  const lost = picks.filter(({ hasRow, named }) => named && !hasRow).length;
  return {
    lost,
    fromTheEnd: lost && picks.length - 1 - picks.findLastIndex(({ hasRow }) => hasRow),
  };
}

function takePicks(moto: KeptMoto, { picks, orderedBy }: StatedMoto, unnamed: string[]): void {
  const isOldCopy =
    moto.orderedBy === 'result' &&
    moto.replaced.some((old) => old.orderedBy === orderedBy && agree(old.picks, picks));
  const reordered = !isOldCopy && !agree(moto.picks, picks);
  const added = picks.filter((id) => !moto.picks.includes(id));
  if (reordered) moto.orderedBy = 'operator';
  moto.picks =
    reordered || (added.length > 0 && !isOldCopy)
      ? [...picks, ...unnamed]
      : [...moto.picks.filter((id) => picks.includes(id) || unnamed.includes(id)), ...added];
}

/** Race 4.5 becomes race 5, and those after it move down. */
function renumber(motos: KeptMoto[]): void {
  const orders = [...new Set(motos.map((moto) => moto.order))].sort((a, b) => a - b);
  if (orders.every(Number.isInteger)) return;
  const whole = new Map(orders.map((order, index) => [order, index + 1]));
  for (const moto of motos) moto.order = whole.get(moto.order) ?? moto.order;
}

/** Unless it `mayRemove`, the file reorders and adds but takes no pick or moto away. */
export function takeLineups(ledger: Ledger, stated: StatedMoto[], mayRemove: boolean): void {
  const isNamed = namedIn(stated);
  const stays = (moto: KeptMoto, id: string) => !mayRemove || !isNamed(moto, id);
  const onProgram = () => ledger.motos.filter((moto) => !moto.withdrawn);
  const unstated = new Map(onProgram().map((moto) => [heatKey(moto), moto]));
  const openMoto = motoOpener(ledger);
  const opened: KeptMoto[] = [];

  for (const each of stated) {
    let moto = unstated.get(heatKey(each));
    if (!moto) opened.push((moto = openMoto(each, each.order)));
    unstated.delete(heatKey(each));
    moto.order = each.order;
    takePicks(
      moto,
      each,
      moto.picks.filter((id) => !each.picks.includes(id) && stays(moto, id)),
    );
  }
  for (const moto of unstated.values()) {
    moto.withdrawn = !hasStarted(moto) && !moto.picks.every((id) => stays(moto, id));
  }
  renumber(onProgram());

  // A second moto typed in the order of the first is only waiting for its result.
  const previous = previousMotos(ledger);
  for (const moto of opened) {
    const before = previous.get(moto);
    if (!before || !agree(before.picks, moto.picks)) moto.orderedBy = 'operator';
  }
}
