const MAX_SLUG_LENGTH = 60;

/** The admin tool's pages under /lots, which a lot's id must not shadow. */
const RESERVED_IDS = ['create', 'import'];

/** Returns `name` in kebab case, with a number after it if `usedIds` (lower case) has that id. */
export function createLotId(name: string, usedIds: ReadonlySet<string>): string {
  const words = name
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z\d]+/g);
  const slug = words?.join('-').slice(0, MAX_SLUG_LENGTH) ?? 'lot';
  let id = slug;
  for (let suffix = 2; usedIds.has(id) || RESERVED_IDS.includes(id); suffix++) {
    id = `${slug}-${suffix}`;
  }
  return id;
}
