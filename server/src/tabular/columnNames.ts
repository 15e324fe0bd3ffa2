/** The usual column names of each field, best first, in the form of `normalizeColumnName`. */
export type ColumnAliases<Field extends string> = Record<Field, readonly string[]>;

/** The index of each field's column, or null if the file has none. */
export type ColumnIndexes<Field extends string> = Record<Field, number | null>;

/** `Bike Racks`, `BIKE_RACKS`, `bikeRacks` and `Bike racks (Y/N)` all become `bikeracks`. */
function normalizeColumnName(name: string): string {
  return name
    .toLowerCase()
    .replace(/\([^()]*\)/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function matchColumns<Field extends string>(
  columns: string[],
  aliases: ColumnAliases<Field>,
): ColumnIndexes<Field> {
  const names = columns.map(normalizeColumnName);
  const entries = Object.entries<readonly string[]>(aliases).map(([field, fieldAliases]) => {
    const alias = fieldAliases.find((candidate) => names.includes(candidate));
    return [field, alias === undefined ? null : names.indexOf(alias)];
  });
  return Object.fromEntries(entries);
}

export function createColumnNamePredicate(aliases: ColumnAliases<string>) {
  const names = new Set(Object.values(aliases).flat());
  return (text: string) => names.has(normalizeColumnName(text));
}

/** Returns the cause for an error about required columns that `columns` lacks. */
export function describeMissingColumns(missingNames: string[], columns: string[]): string {
  const missing = new Intl.ListFormat('en-US', { type: 'disjunction' }).format(missingNames);
  const found = columns.filter((name) => name !== '').join(', ');
  return `no column was found for ${missing}. The file's columns are: ${found.slice(0, 500)}.`;
}
