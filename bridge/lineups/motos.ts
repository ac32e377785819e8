/** A moto is known by its class, label and division, and keeps its id for as long as the event. */

import { groupBy } from '../../domain/collections';
import { idMaker, type KeptMoto, type Ledger } from '../ledger/ledger';
import { runningOrder } from '../ledger/program';
import { spellingKey } from '../sheets/plainText';

export type Heat = Pick<KeptMoto, 'classId' | 'label' | 'division'>;

export function heatKey({ classId, label, division }: Heat): string {
  return `${classId} ${spellingKey(label)} ${spellingKey(division)}`;
}

/** Gives a function that puts an empty moto into the race order, or brings a withdrawn one back. */
export function motoOpener(ledger: Ledger): (heat: Heat, order: number) => KeptMoto {
  const stored = new Map(ledger.motos.map((moto) => [heatKey(moto), moto]));
  const newId = idMaker('m', ledger.motos);
  return ({ classId, label, division }, order) => {
    const fresh: Omit<KeptMoto, 'id'> = {
      classId,
      label,
      division,
      order,
      status: 'scheduled',
      withdrawn: false,
      picks: [],
      orderedBy: 'draw',
      replaced: [],
    };
    const known = stored.get(heatKey(fresh));
    if (known) return Object.assign(known, fresh);
    const moto = { id: newId(heatKey(fresh)), ...fresh };
    ledger.motos.push(moto);
    return moto;
  };
}

/** For each moto, the one that the same riders race before it. */
export function previousMotos(ledger: Ledger): Map<KeptMoto, KeptMoto | undefined> {
  const divisions = groupBy(runningOrder(ledger), (moto) => heatKey({ ...moto, label: '' }));
  return new Map(
    [...divisions.values()].flatMap((motos) =>
      motos.map((moto, index) => [moto, motos[index - 1]] as const),
    ),
  );
}
