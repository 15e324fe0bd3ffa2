import type { Lot } from '../api/generated';
import { lotsResource } from '../store/cache/resources';
import { useAppSelector } from '../store/hooks';

/** Returns the cached lot with `lotId`, if there is one. */
export function useCachedLot(lotId: string | undefined): Lot | undefined {
  return useAppSelector((state) =>
    lotsResource.selectState(state).entry?.data.find(({ id }) => id === lotId),
  );
}
