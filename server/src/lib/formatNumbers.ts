export const MEGABYTE = 1_000_000;

export function formatMegabytes(byteCount: number): string {
  return `${formatCount(byteCount / MEGABYTE)} MB`;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** Returns `1 row` or `1,200 rows`. `noun` must have a regular plural. */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
