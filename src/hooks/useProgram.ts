import type { Program } from '../api/generated';
import { programResource } from '../store/cache/resources';
import { useAppSelector } from '../store/hooks';

/** Returns the cached program, which the store keeps fresh, or undefined before its first load. */
export function useProgram(): Program | undefined {
  return useAppSelector((state) => programResource.selectState(state).entry?.data);
}
