const YES =
  /^(y|yes|t|true|x|✓|✔|lit|lighted|available|active|open|operational|existing|in service)$/;
const NO =
  /^(n|no|f|false|none|unlit|not lit|unlighted|inactive|closed|retired|planned|proposed|future)$/;
const UNKNOWN = /^(|\?+|[-–—]+|n\/?a|#n\/a|null|unk|unknown|not listed|tbd)$/i;

/** `1,200`, `1.200`, `1 200` or `1'200`. `45.000` could be 45, so it does not match. */
const GROUPED_INTEGER = /^\d{1,3}([,\s'’]\d{3}|\.(?!000)\d{3})$/;
const PLAIN_INTEGER = /^(\d+)([.,]0{1,2})?$/;

/**
 * Returns what lower-case `text` means in a yes/no column: null if it says that the value is
 * unknown, undefined if it is not a usual word. A count, as of bike racks, is yes unless it is 0.
 */
export function parseYesNo(text: string): boolean | null | undefined {
  if (UNKNOWN.test(text)) {
    return null;
  }
  if (YES.test(text) || NO.test(text)) {
    return YES.test(text);
  }
  const count = parseCount(text);
  return typeof count === 'number' ? count > 0 : undefined;
}

/** Returns null if `text` says that the count is unknown, undefined if it is not a whole number. */
export function parseCount(text: string): number | null | undefined {
  if (UNKNOWN.test(text)) {
    return null;
  }
  if (GROUPED_INTEGER.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  const match = PLAIN_INTEGER.exec(text);
  return match ? Number(match[1]) : undefined;
}
