import type { TripLotRequest } from '../../navigation/routes';
import { DEPART_NOW, DEVICE_LOCATION, type TripPoint, type TripQuery } from './query';

/** Returns `point` if it is a fixed place other than the lot. */
function findReusablePoint(point: TripPoint | null, lotId: string): TripPoint | null {
  return point === DEVICE_LOCATION || point?.lotId === lotId ? null : point;
}

/** Returns the query for an action on a lot's page. It keeps what still applies of `current`. */
export function createLotQuery(
  current: TripQuery,
  { intent, lot }: TripLotRequest,
  canLocate: boolean,
): TripQuery {
  const base = { isWheelchair: current.isWheelchair, time: DEPART_NOW };
  if (intent === 'directions') {
    const start = canLocate ? DEVICE_LOCATION : findReusablePoint(current.start, lot.lotId);
    return { ...base, start, end: lot, access: 'walk', via: null };
  }

  const outboundEnd = current.via?.role === 'return' ? current.start : current.end;
  return {
    ...base,
    start: canLocate ? DEVICE_LOCATION : lot,
    end: findReusablePoint(outboundEnd, lot.lotId),
    access: 'drive',
    via: { role: 'park', lotId: lot.lotId, lotName: lot.label },
  };
}
