import type { AddressData } from '../addressData.ts';

/** Returns each address as `900 Market St, Alder Falls (39, -78)`. */
export function listAddressLines(data: AddressData): string[] {
  return Array.from(data.houseNumbers, (houseNumber, index) => {
    const street = data.streetNames[data.streetIndexes[index]];
    const city = data.cityNames[data.cityIndexes[index]];
    return `${houseNumber} ${street}, ${city} (${data.lats[index]}, ${data.lngs[index]})`;
  });
}
