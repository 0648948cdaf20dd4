/** The subscribers of one fake event source. */
export class ListenerSet<Value> {
  private readonly entries = new Set<{ listener: (value: Value) => void }>();

  get size() {
    return this.entries.size;
  }

  addListener = (listener: (value: Value) => void) => {
    const entry = { listener };
    this.entries.add(entry);
    return () => void this.entries.delete(entry);
  };

  emitValue(value: Value) {
    for (const { listener } of [...this.entries]) listener(value);
  }

  removeListeners() {
    this.entries.clear();
  }
}
