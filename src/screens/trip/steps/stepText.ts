import type { Lot, RouteStep, TransitDetails } from '../../../api/generated';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { type Notation, spokenNotation } from '../formatting';
import type { TimelineRow } from './timeline';

/** The planner keeps this much slack before every ride, so a shorter wait is not worth a note. */
const MIN_NOTED_WAIT_MINUTES = 3;
/** A shorter distance would be shown as "0.0 mi". */
const MIN_NOTED_METERS = 81;

/** "Walk 3 min", "Walk about 3 min" if estimated, or "Bus 19". */
export function describeLeg(step: RouteStep, notation: Notation): string {
  const { mode, durationMin, estimated, transit } = step;
  const exactDuration = notation.formatDuration(durationMin);
  const duration = estimated
    ? i18n.t('trip.steps.about', { duration: exactDuration })
    : exactDuration;

  switch (mode) {
    case 'walk':
    case 'bike':
    case 'drive':
      return i18n.t(`trip.steps.street.${mode}`, { duration });
    case 'park':
      return i18n.t('trip.steps.park', { duration });
    default:
      return i18n.t('trip.steps.ride', {
        vehicle: i18n.t(`trip.steps.vehicles.${mode}`),
        route: transit?.routeName ?? '',
      });
  }
}

/** "9 stops · 27 min". The count includes the stop where the rider gets off. */
export function describeRideLength(step: RouteStep, transit: TransitDetails, notation: Notation) {
  return notation.join([
    i18n.t('trip.steps.stops', { count: transit.stops.length + 1 }),
    notation.formatDuration(step.durationMin),
  ]);
}

export function findHeadsignLabel({ headsign }: TransitDetails): string | undefined {
  return headsign ? i18n.t('trip.steps.toward', { headsign }) : undefined;
}

export function findHeadwayLabel({ headwayMinutes }: TransitDetails, notation: Notation) {
  return headwayMinutes === undefined
    ? undefined
    : i18n.t('trip.steps.headway', { duration: notation.formatDuration(headwayMinutes) });
}

function describeParking({ step, walk }: TimelineRow, lot: Lot | undefined, notation: Notation) {
  return notation.join([
    typeof lot?.spaces === 'number' && i18n.t('lots.spaces', { count: lot.spaces }),
    lot?.lighted === true && i18n.t('lots.detail.lighted'),
    walk
      ? i18n.t('trip.steps.parkAndWalk', {
          duration: notation.formatDuration(step.durationMin + walk.durationMin),
        })
      : describeLeg(step, notation),
  ]);
}

/** Says what the rider does in `row`. `lot` is the lot at which the row starts, if it is known. */
export function describeActivity(row: TimelineRow, lot: Lot | undefined, notation: Notation) {
  const { step } = row;
  const wait =
    'waitMinutes' in row &&
    row.waitMinutes >= MIN_NOTED_WAIT_MINUTES &&
    i18n.t('trip.steps.wait', { duration: notation.formatDuration(row.waitMinutes) });

  switch (row.kind) {
    case 'street':
      return notation.join([
        describeLeg(step, notation),
        step.distanceMeters >= MIN_NOTED_METERS && notation.formatDistance(step.distanceMeters),
        step.estimated && i18n.t('trip.steps.estimated'),
        wait,
      ]);
    case 'park':
      return notation.join([describeParking(row, lot, notation), wait]);
    case 'transfer':
      return notation.join([i18n.t('trip.steps.transfer'), wait]);
    case 'ride':
      return notation.join([
        row.transit.isInSeatTransfer && i18n.t('trip.steps.stayOnBoard'),
        describeLeg(step, notation),
        findHeadsignLabel(row.transit),
        findHeadwayLabel(row.transit, notation),
      ]);
    case 'arrival':
      return '';
  }
}

export function describeRow(row: TimelineRow, lot: Lot | undefined, formatter: Formatter): string {
  return spokenNotation.join([
    formatter.formatTime(row.at),
    row.kind === 'arrival' ? i18n.t('trip.steps.arrive', { place: row.title }) : row.title,
    describeActivity(row, lot, spokenNotation),
  ]);
}
