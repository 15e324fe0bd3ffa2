/** Returns a field's value in the words that riders see. */
export function formatLotValue(value: string | number | boolean | null): string {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return value === null ? 'Not listed' : String(value);
}
