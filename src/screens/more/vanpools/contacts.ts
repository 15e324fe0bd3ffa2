import { createEmailUrl, createPhoneUrl } from '../../../lib/links';

export interface Contact {
  type: 'phone' | 'email' | 'website';
  text: string;
  url: string;
}

const WEBSITE_PATTERN = /https?:\/\/\S*[^\s.,;:!?)]/;
const EMAIL_PATTERN = /[\w.+'-]+@[\w-]+(?:\.[\w-]+)+/;
/** A North American number, with an optional country code and extension. */
const PHONE_PATTERN =
  /(?:\+1[ .-]?|\b1[ .-])?(?:\(\d{3}\)|\b\d{3}|(?:\+|\b)1\d{3})[ .-]?\d{3}[ .-]?\d{4}(?:,? ?(?:ext\.?|x) ?\d+)?\b/;

const CONTACT_PATTERN = new RegExp(
  `(${WEBSITE_PATTERN.source}|${EMAIL_PATTERN.source}|${PHONE_PATTERN.source})`,
  'i',
);

function toContact(text: string): Contact {
  if (/^https?:/i.test(text)) {
    return { type: 'website', text, url: text };
  }
  return text.includes('@')
    ? { type: 'email', text, url: createEmailUrl(text) }
    : { type: 'phone', text, url: createPhoneUrl(text) };
}

/** Splits a note into its plain text and the contacts in it, in their original order. */
export function splitContactNote(note: string): (string | Contact)[] {
  // `split` puts each captured match at an odd index.
  return note
    .split(CONTACT_PATTERN)
    .map((text, index) => (index % 2 === 1 ? toContact(text) : text));
}
