/** Returns the second line of a result, such as `Bus stop · 29, 64`. */
export function joinDetails(...details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
