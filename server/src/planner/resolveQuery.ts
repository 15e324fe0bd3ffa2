import { toLotPoint } from './itineraries/itinerary.ts';
import { listWalkLinks, toEndPoint, type TripEnds } from './itineraries/tripEnds.ts';
import type { WalkOnlyRoute } from './itineraries/walkOnly.ts';
import { MAX_LOT_WALK_METERS } from './limits.ts';
import { isClosedAt } from './lots/closures.ts';
import { hasBikeParking, type Vehicle } from './lots/lotIndex.ts';
import {
  findVehicleLegs,
  listChosenLotLinks,
  listLotLinks,
  listReturnLinks,
  type LotContext,
} from './lots/lotLinks.ts';
import type { TripQuery } from './types.ts';

export interface ResolvedQuery extends TripEnds {
  /** Absent if the rider parks, because a ride must follow. */
  walkOnly?: WalkOnlyRoute;
}

function findLotFault(context: LotContext, query: TripQuery, lotId: string): string | undefined {
  const lot = context.lotIndex.findLot(lotId);
  if (query.returnLotId !== undefined) return 'Cannot be combined with returnLotId';
  if (!lot?.active) return `No active lot has the id "${lotId}"`;
  if (isClosedAt(lot, Math.floor(query.timeMs / 1000), context.network.timeZone)) {
    return `The lot "${lot.name}" is closed on that date`;
  }
  if (query.access === 'bike' && !hasBikeParking(lot)) {
    return `The lot "${lot.name}" has no bike racks or lockers`;
  }
  const hasSchedule = context.network.feeds.length > 0;
  if (hasSchedule && context.lotIndex.listWalks(context.walking, lot).length === 0) {
    return `The lot "${lot.name}" has no transit stop within a ${MAX_LOT_WALK_METERS} m walk`;
  }
  return undefined;
}

/** A car may be at any lot that has ever existed, so `returnLotId` may be closed or inactive. */
export function findInvalidFields(
  context: LotContext,
  query: TripQuery,
): Record<string, string> | undefined {
  const { lotId, returnLotId } = query;
  if (returnLotId !== undefined && !context.lotIndex.findLot(returnLotId)) {
    return { returnLotId: `No lot has the id "${returnLotId}"` };
  }
  const lotFault = lotId === undefined ? undefined : findLotFault(context, query, lotId);
  return lotFault === undefined ? undefined : { lotId: lotFault };
}

/** Connects both ends of a valid query to the stops. A named lot implies a car, unless `bike`. */
export function resolveQuery(context: LotContext, query: TripQuery): ResolvedQuery {
  const { from, to, access, lotId, returnLotId } = query;
  const vehicle: Vehicle = access === 'bike' ? 'bike' : 'drive';
  const findLot = (id?: string) => (id === undefined ? undefined : context.lotIndex.findLot(id));

  const returnLot = findLot(returnLotId);
  if (returnLot) {
    const point = toLotPoint(returnLot);
    const laterLegs = findVehicleLegs(context, vehicle, point, toEndPoint(to));
    return {
      access: listWalkLinks(context, from, 'outbound'),
      egress: laterLegs ? listReturnLinks(context, returnLot, laterLegs) : [],
      walkOnly: laterLegs && { from: toEndPoint(from), to: point, laterLegs },
    };
  }

  const egress = listWalkLinks(context, to, 'inbound');
  const lot = findLot(lotId);
  if (lot) return { access: listChosenLotLinks(context, vehicle, from, lot), egress };
  if (access !== 'walk') return { access: listLotLinks(context, vehicle, from, to), egress };
  return {
    access: listWalkLinks(context, from, 'outbound'),
    egress,
    walkOnly: { from: toEndPoint(from), to: toEndPoint(to), laterLegs: [] },
  };
}
