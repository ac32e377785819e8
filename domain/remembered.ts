/** Derives something once for each table or row. Those never change in place, so it stays true. */

export function remembered<Source extends object, Derived>(derive: (source: Source) => Derived) {
  const known = new WeakMap<Source, Derived>();
  return (source: Source): Derived => {
    let derived = known.get(source);
    if (derived === undefined) known.set(source, (derived = derive(source)));
    return derived;
  };
}
