const LOWER_CASE_WORDS = new Set(['AND', 'AT', 'OF', 'THE', 'TO', 'VIA']);
const INITIALISMS = new Set(
  'NE NW SE SW NB SB EB WB US USA VA UVA II III IV YMCA YWCA NIH IRS CIA FBI'.split(' '),
);
/** Abbreviations that would otherwise pass for initialisms, because they cannot be pronounced. */
const ABBREVIATIONS = new Set(
  `BLDG BLVD CNTR CT CTR DR FT FWY HTS HWY JCT JD JR LN MT MTN PK PKWY PKY PL PLZ PT RD RT RTE SQ ST
  HGTS MKT RDG STN TPK TPKE TRL XING`.split(/\s+/),
);
const PRONOUNCEABLE_START =
  /^(?:[AEIOU]|(?:\p{L}|[BCFGPS]L|[BCDFGPTW]R|[CGKPRSTW]H|S[CKMNPQTW]|[DT]W|KN|SCH|S[CPT]R|SPL|[CST]HR)[AEIOUY])/u;
const MAX_INITIALISM_LENGTH = 4;

function isInitialism(word: string): boolean {
  if (INITIALISMS.has(word)) {
    return true;
  }
  const isCandidate = word.length <= MAX_INITIALISM_LENGTH && /^[A-Z]+$/.test(word);
  return isCandidate && !ABBREVIATIONS.has(word) && !PRONOUNCEABLE_START.test(word);
}

function capitalize(word: string): string {
  return word.charAt(0) + word.slice(1).toLowerCase();
}

function formatWord(word: string, offset: number): string {
  if (/\d/.test(word)) {
    return /^\d+(ST|ND|RD|TH)$/.test(word) ? word.toLowerCase() : word;
  }
  if (offset > 0 && LOWER_CASE_WORDS.has(word)) {
    return word.toLowerCase();
  }
  const [, prefix, stem] = /^(MC|[DLO]['’])(.{3,})$/.exec(word) ?? [];
  if (prefix) {
    return capitalize(prefix) + capitalize(stem);
  }
  return isInitialism(word) ? word : capitalize(word);
}

/** Collapses whitespace, and title-cases a name that has no lower-case letter. */
export function formatName(name: string): string {
  const text = name.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return /\p{Ll}/u.test(text) ? text : text.replace(/[\p{L}\d][\p{L}\p{M}\d'’]*/gu, formatWord);
}

/** Also removes a leading route number that padding sets apart, as on a vehicle's sign. */
export function formatHeadsign(headsign: string, routeName: string): string {
  const [, prefix, destination] = /^(\S+)\s{2,}(\S.*)$/.exec(headsign.trim()) ?? [];
  const hasRoutePrefix = prefix && (prefix === routeName || /^\d+[A-Z]?$/.test(prefix));
  return formatName(hasRoutePrefix ? destination : headsign);
}
