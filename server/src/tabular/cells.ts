/** Text that a spreadsheet would evaluate, or that only apostrophes separate from such text. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Returns `value` as trimmed text, without the apostrophe that `writeCsv` puts before a formula. */
export function toCellText(value: unknown): string {
  const text = formatValue(value).trim();
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

function formatValue(value: unknown): string {
  if (Array.isArray(value)) {
    return value.filter((item) => typeof item !== 'object').join(', ');
  }
  if (value instanceof Date) {
    return value.toJSON() ?? '';
  }
  return typeof value === 'object' || value === undefined ? '' : String(value);
}

/** Returns `text` in quotes, shortened to fit in a message. */
export function quoteCell(text: string): string {
  return `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}
