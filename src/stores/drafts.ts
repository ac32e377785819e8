/** The scorer's drafts, by moto. Every mark is on the device's storage before it shows. */

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { scoreMark, type ScoreMark } from '../../domain/scoring/scoreSheet';
import { inTurn } from '../services/inTurn';
import { StorageFull, type Shelf } from '../services/shelf';

const storedDraft = z.array(scoreMark);

/** Added to the name of a draft that can't be read, to make room beside it for a new one. */
const BESIDE = '+';

interface DraftsState {
  marks: Partial<Record<string, ScoreMark[]>>;
  /** The motos with a stored draft that could not be read. It is left as it is. */
  unreadable: string[];
}

export function createDrafts(shelf: Shelf) {
  const store = createStore<DraftsState>(() => ({ marks: {}, unreadable: [] }));
  const next = inTurn();

  /** A failed load loses nothing, since every change reads its draft again first. */
  function load(): Promise<void> {
    return next(async () => {
      const loaded: DraftsState = { marks: {}, unreadable: [] };
      for (const [name, stored] of await shelf.read(await shelf.names())) {
        const motoId = name.replaceAll(BESIDE, '');
        const { data } = storedDraft.safeParse(stored);
        if (data) loaded.marks[motoId] = data;
        else loaded.unreadable.push(motoId);
      }
      store.setState(loaded);
    }).catch(() => {});
  }

  async function find(name: string): Promise<{ name: string; marks?: ScoreMark[] }> {
    const stored = await shelf.read([name]).catch((cause: unknown) => {
      throw new StorageFull({ cause });
    });
    const marks = storedDraft.safeParse(stored.get(name)).data;
    return marks || !stored.has(name) ? { name, marks } : find(name + BESIDE);
  }

  /** Starts from what storage holds, which another tab may have added to. */
  function change(
    motoId: string,
    edit: (marks: ScoreMark[] | undefined) => ScoreMark[],
  ): Promise<void> {
    return next(async () => {
      const found = await find(motoId);
      const marks = edit(found.marks);
      await shelf.write({ [found.name]: marks });
      store.setState((state) => ({ marks: { ...state.marks, [motoId]: marks } }));
    });
  }

  return { store, load, change };
}
