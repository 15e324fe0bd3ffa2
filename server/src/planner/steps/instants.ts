export function toInstant(epochSeconds: number): string {
  return new Date(epochSeconds * 1000).toISOString();
}
