export const MEGABYTE = 1024 * 1024;

export function formatMegabytes(byteCount: number): string {
  return `${formatCount(byteCount / MEGABYTE)} MB`;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}
