import type { RouteOption, RouteStep, TransitDetails } from '../../../api/generated';
import { i18n } from '../../../i18n/i18n';
import type { TripEnds, Vehicle } from '../../../store/trip/query';
import { getClockMinutes } from '../options/optionTiming';

type RowContent =
  | { kind: 'street' | 'park' | 'transfer'; waitMinutes: number }
  | { kind: 'ride'; transit: TransitDetails }
  | { kind: 'arrival' };

/** A place and a time on the timeline, and what the rider does from there until the next row. */
export type TimelineRow = RowContent & {
  at: string;
  title: string;
  /** The step that starts here. For `transfer` and `arrival`, the step that ends here. */
  step: RouteStep;
  /** For `park`, the walk from the lot to the stop. */
  walk?: RouteStep;
};

function getWaitMinutes(step: RouteStep, next: RouteStep | undefined): number {
  return next?.transit ? getClockMinutes(step.arriveAt, next.departAt) : 0;
}

function createRideRows(step: RouteStep, transit: TransitDetails, next: RouteStep | undefined) {
  const rows: TimelineRow[] = [
    { kind: 'ride', at: step.departAt, title: step.from.name, step, transit },
  ];
  if (next?.transit && !next.transit.isInSeatTransfer) {
    const waitMinutes = getWaitMinutes(step, next);
    rows.push({ kind: 'transfer', at: step.arriveAt, title: step.to.name, step, waitMinutes });
  }
  return rows;
}

function createParkRow([step, next, afterNext]: RouteStep[]): TimelineRow {
  const walk = next?.mode === 'walk' ? next : undefined;
  return {
    kind: 'park',
    at: step.departAt,
    title: i18n.t('trip.options.parkAt', { lot: step.to.name }),
    step,
    walk,
    waitMinutes: walk ? getWaitMinutes(walk, afterNext) : getWaitMinutes(step, next),
  };
}

function findVehicle(step: RouteStep | undefined): Vehicle | undefined {
  return step?.mode === 'drive' || step?.mode === 'bike' ? step.mode : undefined;
}

function createStepRows(steps: RouteStep[], index: number, ends: TripEnds): TimelineRow[] {
  const step = steps[index];
  const previous: RouteStep | undefined = steps[index - 1];
  const next: RouteStep | undefined = steps[index + 1];

  if (step.transit) {
    return createRideRows(step, step.transit, next);
  }
  if (step.mode === 'park') {
    // On the trip back, the row of the drive covers getting the vehicle.
    return findVehicle(next) ? [] : [createParkRow(steps.slice(index))];
  }
  if (step.mode === 'walk' && previous?.mode === 'park') {
    return [];
  }

  const vehicle = previous && findVehicle(step);
  const title = vehicle
    ? i18n.t(`trip.steps.pickUp.${vehicle}`, { lot: step.from.name })
    : step.from.name || ends.start.label;
  const at = previous?.mode === 'park' ? previous.departAt : step.departAt;
  return [{ kind: 'street', at, title, step, waitMinutes: getWaitMinutes(step, next) }];
}

export function buildTimeline({ steps, arriveAt }: RouteOption, ends: TripEnds): TimelineRow[] {
  return [
    ...steps.flatMap((_step, index) => createStepRows(steps, index, ends)),
    { kind: 'arrival', at: arriveAt, title: ends.end.label, step: steps[steps.length - 1] },
  ];
}
