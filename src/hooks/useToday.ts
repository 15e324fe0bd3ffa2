import { useFormatter } from './useFormatter';

/** Returns today's `yyyy-MM-dd` in the program's time zone, and renders again after midnight. */
export function useToday(): string {
  return useFormatter().today;
}
