import { getLineHeading, movePoint, RIGHT_ANGLE } from './geometry.ts';
import { LOT_PLANS, type LotPlan } from './lotPlans.ts';
import type { StreetNetwork } from './map/StreetNetwork.ts';
import { projectPoint } from './projection.ts';

const CORNER_OFFSET_METERS = 55;

/** Returns the rows of lots.csv, with each lot on a corner of its intersection. */
export function listLotRows(network: StreetNetwork) {
  return Object.entries<LotPlan>(LOT_PLANS).map(([id, lot]) => {
    const junction = network.getJunction(lot.intersection);
    const { points } = network.getWay(lot.intersection[0]);
    const cornerHeading = getLineHeading(points, points.indexOf(junction)) + RIGHT_ANGLE / 2;
    return {
      id,
      name: lot.name,
      intersection: lot.intersection.join(' & '),
      ...projectPoint(movePoint(junction, cornerHeading, CORNER_OFFSET_METERS)),
      spaces: lot.spaces,
      lighted: lot.lighted,
      bikeRacks: lot.bikeRacks,
      bikeLockers: lot.bikeLockers,
      bikeNotes: lot.bikeNotes,
      notes: lot.notes,
      active: !lot.isInactive,
    };
  });
}
