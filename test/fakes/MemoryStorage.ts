/** A device's storage, which can be made full or unreadable. */

export class MemoryStorage {
  values = new Map();
  /** In characters. */
  capacity = Infinity;
  unreadable = false;
  writes = 0;

  get size() {
    return [...this.values.values()].reduce((total, value) => total + value.length, 0);
  }

  keysUnder(area) {
    return [...this.values.keys()].filter((key) => key.startsWith(`gatehand/${area}/`));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys) {
    if (this.unreadable) throw new Error('Storage read failed');
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  /** Like a browser's, it keeps the values that fitted before the one that did not. */
  async multiSet(pairs) {
    for (const [key, value] of pairs) {
      const growth = value.length - (this.values.get(key)?.length ?? 0);
      if (this.capacity < Infinity && this.size + growth > this.capacity)
        throw new Error('Quota exceeded');
      this.values.set(key, value);
      this.writes += 1;
    }
  }

  async multiRemove(keys) {
    keys.forEach((key) => this.values.delete(key));
  }
}
