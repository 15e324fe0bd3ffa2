/** A set of integers below a fixed capacity. Its members are the first `size` of `values`. */
export class IndexSet {
  readonly values: Int32Array;
  size = 0;
  private readonly flags: Uint8Array;

  constructor(capacity: number) {
    this.values = new Int32Array(capacity);
    this.flags = new Uint8Array(capacity);
  }

  has(value: number): boolean {
    return this.flags[value] === 1;
  }

  add(value: number): void {
    if (this.flags[value] === 0) {
      this.flags[value] = 1;
      this.values[this.size++] = value;
    }
  }

  clear(): void {
    for (let index = 0; index < this.size; index++) {
      this.flags[this.values[index]] = 0;
    }
    this.size = 0;
  }
}
