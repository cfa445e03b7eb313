const INITIAL_CAPACITY = 64;

/** A growable `Uint32Array`. The garbage collector does not scan its items, as it would an array's. */
export class Uint32List {
  length = 0;
  private items = new Uint32Array(INITIAL_CAPACITY);

  push(item: number): void {
    if (this.length === this.items.length) {
      const items = new Uint32Array(this.length * 2);
      items.set(this.items);
      this.items = items;
    }
    this.items[this.length++] = item;
  }

  toArray(): Uint32Array {
    return this.items.slice(0, this.length);
  }
}
