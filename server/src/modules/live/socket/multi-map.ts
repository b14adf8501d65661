/** A map from a key to a set of values. A key exists only while it has values. */
export class MultiMap<Key, Value> {
  private readonly valuesByKey = new Map<Key, Set<Value>>();

  add(key: Key, value: Value): void {
    const values = this.valuesByKey.get(key) ?? new Set();
    this.valuesByKey.set(key, values.add(value));
  }

  delete(key: Key, value: Value): void {
    const values = this.valuesByKey.get(key);
    values?.delete(value);
    if (values?.size === 0) this.valuesByKey.delete(key);
  }

  has(key: Key): boolean {
    return this.valuesByKey.has(key);
  }

  get(key: Key): Value[] {
    return [...(this.valuesByKey.get(key) ?? [])];
  }

  keys(): Key[] {
    return [...this.valuesByKey.keys()];
  }
}
