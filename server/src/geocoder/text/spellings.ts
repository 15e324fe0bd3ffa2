/** Each entry has the postal abbreviation, then the full word, then other spellings. */
const DIRECTIONALS = [
  'n north',
  's south',
  'e east',
  'w west',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
];

const SUFFIXES = [
  'aly alley al',
  'ave avenue av',
  'blvd boulevard boul',
  'byp bypass',
  'cir circle',
  'cres crescent',
  'cswy causeway',
  'ct court crt',
  'cv cove',
  'dr drive',
  'expy expressway expwy',
  'fwy freeway',
  'hwy highway',
  'ln lane la',
  'loop',
  'pike pk',
  'pkwy parkway pky',
  'pl place',
  'plz plaza',
  'rd road',
  'sq square',
  'st street str saint',
  'ter terrace terr',
  'tpke turnpike tpk',
  'trl trail',
  'way wy',
  'xing crossing',
];

const OTHER_ABBREVIATIONS = [
  'ctr center centre',
  'ft fort',
  'hts heights',
  'jr junior',
  'mt mount',
  'pt point',
  'rte route rt',
  'sta station stn',
  'univ university',
];

/** The ordinal and the cardinal word of each number that has its own. */
const NUMBER_WORDS = [
  '1 first one',
  '2 second two',
  '3 third three',
  '4 fourth four',
  '5 fifth five',
  '6 sixth six',
  '7 seventh seven',
  '8 eighth eight',
  '9 ninth nine',
  '10 tenth ten',
  '11 eleventh eleven',
  '12 twelfth twelve',
  '13 thirteenth thirteen',
  '14 fourteenth fourteen',
  '15 fifteenth fifteen',
  '16 sixteenth sixteen',
  '17 seventeenth seventeen',
  '18 eighteenth eighteen',
  '19 nineteenth nineteen',
  '20 twentieth twenty',
  '30 thirtieth thirty',
  '40 fortieth forty',
  '50 fiftieth fifty',
  '60 sixtieth sixty',
  '70 seventieth seventy',
  '80 eightieth eighty',
  '90 ninetieth ninety',
];

function mapSpellings(entries: string[]): Map<string, string> {
  return new Map(
    entries.flatMap((entry) => {
      const spellings = entry.split(' ');
      return spellings.map((spelling) => [spelling, spellings[0]]);
    }),
  );
}

/** Each map gives the standard form of every spelling, the standard form included. */
export const DIRECTIONAL_BY_SPELLING = mapSpellings(DIRECTIONALS);
export const SUFFIX_BY_SPELLING = mapSpellings(SUFFIXES);
export const NUMBER_BY_SPELLING = mapSpellings(NUMBER_WORDS);
export const TERM_BY_SPELLING = mapSpellings([
  ...SUFFIXES,
  ...OTHER_ABBREVIATIONS,
  ...NUMBER_WORDS,
]);
