/** Independent of the geocoder's own tables, so that a gap in those shows as a failure. */
const FULL_WORDS = new Map(
  Object.entries({
    n: 'North',
    s: 'South',
    e: 'East',
    w: 'West',
    ne: 'Northeast',
    nw: 'Northwest',
    se: 'Southeast',
    sw: 'Southwest',
    st: 'Street',
    ave: 'Avenue',
    rd: 'Road',
    dr: 'Drive',
    ln: 'Lane',
    blvd: 'Boulevard',
    ct: 'Court',
    cir: 'Circle',
    pl: 'Place',
    ter: 'Terrace',
    pkwy: 'Parkway',
    hwy: 'Highway',
    tpke: 'Turnpike',
    '1st': 'First',
    '2nd': 'Second',
    '3rd': 'Third',
    '9th': 'Ninth',
    '12th': 'Twelfth',
    '21st': 'Twenty-First',
  }),
);
const DIRECTIONAL = /^([nsew]|[ns][ew]) (?=\S+ \S)/i;
const SUFFIX = / (st|ave|rd|road|dr|ln|lane|blvd|ct|cir|pl|ter|pkwy|hwy|tpke|way)$/i;
const LONG_WORD = /[a-z]{5,}/i;

export interface TypedAddress {
  houseNumber: number;
  street: string;
  city: string;
}

function spellOut(street: string): string {
  const words = street.split(' ');
  // The letter of `S St` is the street's name.
  const isLetteredStreet = words.length === 2 && words[0].length === 1;
  return words
    .map((word, index) =>
      isLetteredStreet && index === 0 ? word : (FULL_WORDS.get(word.toLowerCase()) ?? word),
    )
    .join(' ');
}

function editLongWord(street: string, edit: (word: string) => string): string {
  return street.replace(LONG_WORD, edit);
}

/** The ways in which riders type an address. */
export const QUERY_FORMS: Record<string, (address: TypedAddress) => string> = {
  'as written': ({ houseNumber, street }) => `${houseNumber} ${street}`,
  'spelled out': ({ houseNumber, street }) => `${houseNumber} ${spellOut(street)}`,
  'without modifiers': ({ houseNumber, street }) =>
    `${houseNumber} ${street.replace(DIRECTIONAL, '').replace(SUFFIX, '').toLowerCase()}`,
  'without ordinal endings': ({ houseNumber, street }) =>
    `${houseNumber} ${street.replace(/(\d)(st|nd|rd|th)\b/i, '$1')}`,
  'with swapped letters': ({ houseNumber, street }) =>
    `${houseNumber} ${editLongWord(street, (word) => word.slice(0, 2) + word[3] + word[2] + word.slice(4))}`,
  'with a missing letter': ({ houseNumber, street }) =>
    `${houseNumber} ${editLongWord(street, (word) => word.slice(0, 2) + word.slice(3))}`,
  'with a unit and a locality': ({ houseNumber, street, city }) =>
    `${houseNumber} ${street} Apt 4B, ${city}, VA 23219`,
  'with a locality and no commas': ({ houseNumber, street, city }) =>
    `${houseNumber} ${street} ${city} VA 23219`.toUpperCase(),
};
