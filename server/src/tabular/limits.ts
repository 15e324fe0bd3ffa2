export const MEGABYTE = 1_000_000;

export function formatMegabytes(byteCount: number): string {
  return `${formatCount(byteCount / MEGABYTE)} MB`;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}
