import type { Coordinate } from '../lib/coordinate.ts';
import type { AddressData, AddressIntersection } from './addressData.ts';
import type { ParsedAddress } from './parseAddressLine.ts';

/** Collects addresses into the columns of `AddressData`, storing each name once. */
export class AddressDataBuilder {
  readonly #streetIndexByName = new Map<string, number>();
  readonly #cityIndexByName = new Map<string, number>();
  readonly #streetIndexes: number[] = [];
  readonly #cityIndexes: number[] = [];
  readonly #houseNumbers: number[] = [];
  readonly #lastHouseNumbers: number[] = [];
  readonly #lats: number[] = [];
  readonly #lngs: number[] = [];
  readonly #intersections: AddressIntersection[] = [];

  add(address: ParsedAddress, city: string, { lat, lng }: Coordinate): void {
    const cityIndex = internName(this.#cityIndexByName, city);
    if (address.kind === 'intersection') {
      const [first, second] = address.streets.map((name) =>
        internName(this.#streetIndexByName, name),
      );
      this.#intersections.push({ streetIndexes: [first, second], cityIndex, lat, lng });
      return;
    }
    this.#streetIndexes.push(internName(this.#streetIndexByName, address.street));
    this.#cityIndexes.push(cityIndex);
    this.#houseNumbers.push(address.houseNumber);
    this.#lastHouseNumbers.push(address.lastHouseNumber);
    this.#lats.push(lat);
    this.#lngs.push(lng);
  }

  build(): Omit<AddressData, 'rowCount' | 'skippedRowCount' | 'warnings'> {
    return {
      streetNames: [...this.#streetIndexByName.keys()],
      cityNames: [...this.#cityIndexByName.keys()],
      addressCount: this.#houseNumbers.length,
      streetIndexes: Uint32Array.from(this.#streetIndexes),
      cityIndexes: Uint32Array.from(this.#cityIndexes),
      houseNumbers: Uint32Array.from(this.#houseNumbers),
      lastHouseNumbers: Uint32Array.from(this.#lastHouseNumbers),
      lats: Float64Array.from(this.#lats),
      lngs: Float64Array.from(this.#lngs),
      intersections: this.#intersections,
    };
  }
}

function internName(indexByName: Map<string, number>, name: string): number {
  let index = indexByName.get(name);
  if (index === undefined) {
    index = indexByName.size;
    // A substring keeps the whole file's text in memory; a clone does not.
    indexByName.set(structuredClone(name), index);
  }
  return index;
}
