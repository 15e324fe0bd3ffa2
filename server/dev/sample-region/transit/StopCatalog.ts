import { getDistance, movePoint, RIGHT_ANGLE, type Point } from '../geometry.ts';
import { isDowntown } from '../map/arterials.ts';
import { isSurfaceStreet, type StreetNetwork } from '../map/StreetNetwork.ts';
import type { Waypoint } from './routePlans.ts';

export interface Stop {
  id: string;
  name: string;
  point: Point;
  isAccessible: boolean;
  isStation?: boolean;
  parentStationId?: string;
}

const STOP_SPACING_METERS = 430;
const DOWNTOWN_STOP_SPACING_METERS = 230;
const CURB_OFFSET_METERS = 7;
const FIRST_STOP_ID = 1001;
/** One curbside stop in this many has no boarding pad. */
const INACCESSIBLE_STOP_INTERVAL = 17;

/** Chooses the junctions that have stops, so that all routes on a street share them. */
export class StopCatalog {
  private readonly stopsByKey = new Map<string, Stop>();
  private readonly streetNamesByJunction = new Map<Point, string[]>();
  private readonly hubNamesByJunction = new Map<Point, string>();
  private readonly stopJunctions = new Set<Point>();

  constructor(network: StreetNetwork, waypoints: Waypoint[]) {
    for (const { name = '', points } of network.ways.filter(isSurfaceStreet)) {
      for (const point of points) {
        this.streetNamesByJunction.set(point, [
          ...(this.streetNamesByJunction.get(point) ?? []),
          name,
        ]);
      }
    }
    for (const { name, intersection } of waypoints) {
      const junction = network.getJunction(intersection);
      this.hubNamesByJunction.set(junction, name ?? intersection.join(' & '));
      this.stopJunctions.add(junction);
    }
  }

  listStops(): Stop[] {
    return [...this.stopsByKey.values()];
  }

  /** Returns the stop at `junction` for a bus on `streetName`, adding one if none is near. */
  findBusStop(junction: Point, streetName: string | undefined, heading: number): Stop | undefined {
    const hubName = this.hubNamesByJunction.get(junction);
    if (hubName) {
      return this.getStop(hubName, { name: hubName, point: junction, isAccessible: true });
    }
    const crossStreet = this.streetNamesByJunction
      .get(junction)
      ?.find((name) => name !== streetName);
    if (!crossStreet || !(this.stopJunctions.has(junction) || this.hasRoomForStop(junction))) {
      return undefined;
    }
    this.stopJunctions.add(junction);
    const name = `${streetName} & ${crossStreet}`;
    const side = Math.sign(Math.sin(heading + RIGHT_ANGLE / 2));
    return this.getStop(`${junction.join()} ${side}`, {
      name,
      point: movePoint(junction, heading - RIGHT_ANGLE, CURB_OFFSET_METERS),
      isAccessible: isDowntown(junction) || this.stopsByKey.size % INACCESSIBLE_STOP_INTERVAL !== 0,
    });
  }

  getPlatform(name: string, point: Point, directionId: number): Stop {
    const stop = { name, point, isAccessible: true };
    const station = this.getStop(`station ${name}`, { ...stop, isStation: true });
    return this.getStop(`platform ${name} ${directionId}`, {
      ...stop,
      parentStationId: station.id,
    });
  }

  private hasRoomForStop(junction: Point): boolean {
    const spacingMeters = isDowntown(junction) ? DOWNTOWN_STOP_SPACING_METERS : STOP_SPACING_METERS;
    return [...this.stopJunctions].every((other) => getDistance(other, junction) > spacingMeters);
  }

  private getStop(key: string, fields: Omit<Stop, 'id'>): Stop {
    const stop = this.stopsByKey.get(key) ?? {
      id: String(FIRST_STOP_ID + this.stopsByKey.size),
      ...fields,
    };
    this.stopsByKey.set(key, stop);
    return stop;
  }
}
