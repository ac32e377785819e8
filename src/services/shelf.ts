/** A named part of the device's storage. Every value on it carries the format's version. */

import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type DeviceStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

const FORMAT = 1;
const CACHE = 'gatehand/cache/';

/** Stands for a value that is there, but damaged or written by a later release. */
export const UNREADABLE = Symbol('unreadable');

export class StorageFull extends Error {
  constructor(options?: ErrorOptions) {
    super("Not saved: this device's storage is full or unavailable.", options);
    this.name = 'StorageFull';
  }
}

export function seal(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

export function unseal(stored: string): unknown {
  try {
    const { format, value } = JSON.parse(stored) as { format: number; value: unknown };
    return format === FORMAT ? value : UNREADABLE;
  } catch {
    return UNREADABLE;
  }
}

export interface Shelf {
  names(): Promise<string[]>;
  /** Leaves out the names that hold nothing. */
  read(names: string[]): Promise<Map<string, unknown>>;
  /** Throws `StorageFull`. */
  write(values: Record<string, unknown>): Promise<void>;
  remove(names: string[]): Promise<void>;
  clear(startingWith?: string): Promise<void>;
}

function shelfAt(storage: DeviceStorage, prefix: string): Shelf {
  const shelf: Shelf = {
    async names() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async read(names) {
      const found =
        names.length > 0 ? await storage.multiGet(names.map((name) => prefix + name)) : [];
      return new Map(
        found.flatMap(([key, stored]) =>
          stored === null ? [] : [[key.slice(prefix.length), unseal(stored)]],
        ),
      );
    },
    async write(values) {
      const pairs = Object.entries(values).map(([name, value]): [string, string] => [
        prefix + name,
        seal(value),
      ]);
      if (pairs.length === 0) return;
      try {
        await storage.multiSet(pairs).catch(async (error: unknown) => {
          if (prefix.startsWith(CACHE)) throw error;
          // The cache can be downloaded again and the user's work can't, so the cache gives way.
          await shelfAt(storage, CACHE).clear();
          await storage.multiSet(pairs);
        });
      } catch (cause) {
        throw new StorageFull({ cause });
      }
    },
    async remove(names) {
      if (names.length > 0) await storage.multiRemove(names.map((name) => prefix + name));
    },
    async clear(startingWith = '') {
      await shelf.remove((await shelf.names()).filter((name) => name.startsWith(startingWith)));
    },
  };
  return shelf;
}

export function deviceShelf(storage: DeviceStorage): Shelf {
  return shelfAt(storage, 'gatehand/device/');
}

/** Keyed by server and user, so that nothing is ever shown to or sent as someone else. */
export function userShelves(storage: DeviceStorage, server: string, userId: string) {
  const owner = `${encodeURIComponent(server)}/${userId}/`;
  return {
    cache: shelfAt(storage, CACHE + owner),
    queue: shelfAt(storage, `gatehand/queue/${owner}`),
    drafts: shelfAt(storage, `gatehand/drafts/${owner}`),
  };
}
