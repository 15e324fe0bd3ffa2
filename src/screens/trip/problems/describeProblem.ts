import type { TripPlan } from '../../../api/generated';
import type { IllustrationName } from '../../../components';
import type { trip } from '../../../i18n/en/trip';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { DEVICE_LOCATION, type TripQuery } from '../../../store/trip/query';
import type { TripFailure, TripResult } from '../../../store/trip/searchTrips';
import { formatWhen, getInstantDayOffset } from '../formatting';

export type Recovery = keyof typeof trip.recovery;

/** Why there is no option, and what the rider can do about it. */
export interface Problem {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Most useful first. */
  recoveries: Recovery[];
}

const failureIllustrations: Record<TripFailure, IllustrationName> = {
  missingPoint: 'route',
  samePoint: 'route',
  pastArrival: 'nightBus',
  locationDenied: 'search',
  locationUnavailable: 'search',
  lotUnavailable: 'parking',
  offline: 'offline',
  timeout: 'error',
  server: 'error',
};

function listFailureRecoveries(failure: TripFailure, { start }: TripQuery): Recovery[] {
  const replaceLocation = start === DEVICE_LOCATION ? 'chooseStart' : 'chooseEnd';
  switch (failure) {
    case 'missingPoint':
      return [start ? 'chooseEnd' : 'chooseStart'];
    case 'samePoint':
      return ['changeEnd', 'changeStart'];
    case 'pastArrival':
      return ['departNow', 'changeTime'];
    case 'locationDenied':
      return [replaceLocation, 'openSettings'];
    case 'locationUnavailable':
      return ['retry', replaceLocation];
    case 'lotUnavailable':
      return ['removeVia', 'changeTime'];
    case 'offline':
    case 'timeout':
    case 'server':
      return ['retry'];
  }
}

export function describeFailure(failure: TripFailure, query: TripQuery): Problem {
  return {
    illustration: failureIllustrations[failure],
    title: i18n.t(`trip.failures.${failure}.title`),
    message: i18n.t(`trip.failures.${failure}.message`),
    recoveries: listFailureRecoveries(failure, query),
  };
}

function describeReason({ plan, timeMs }: TripResult, query: TripQuery, formatter: Formatter) {
  const reason = plan.reason ?? 'noService';
  if (reason === 'outsideArea') {
    return i18n.t(`trip.noRoutes.outsideArea.${query.via ? 'walk' : query.access}`);
  }
  const hasServiceEnded =
    reason === 'noService' &&
    plan.nextDepartAt !== null &&
    getInstantDayOffset(timeMs, formatter) === 0 &&
    getInstantDayOffset(plan.nextDepartAt, formatter) > 0;
  return i18n.t(`trip.noRoutes.${hasServiceEnded ? 'serviceEnded' : reason}`);
}

function listPlanRecoveries(plan: TripPlan, query: TripQuery, formatter: Formatter): Recovery[] {
  const recoveries: Recovery[] = [];
  if (plan.isParkAndRideAvailable) {
    recoveries.push('showParkAndRide');
  }
  if (plan.nextDepartAt) {
    const isTomorrow = getInstantDayOffset(plan.nextDepartAt, formatter) === 1;
    recoveries.push(isTomorrow ? 'showTomorrow' : 'showNext');
  }
  // Without a next departure, another time is unlikely to help.
  const isUnserved = !plan.nextDepartAt && ['noService', 'outsideArea'].includes(plan.reason ?? '');
  if (isUnserved && query.access !== 'walk') {
    recoveries.push(query.via ? 'removeVia' : 'showTransit');
  }
  return plan.reason === 'outsideArea'
    ? [...recoveries, 'changeStart', 'changeEnd']
    : [...recoveries, 'changeTime'];
}

export function describeEmptyPlan(
  result: TripResult,
  query: TripQuery,
  formatter: Formatter,
): Problem {
  const { plan } = result;
  const sentences = [
    describeReason(result, query, formatter),
    plan.nextDepartAt &&
      i18n.t('trip.noRoutes.nextDeparture', { when: formatWhen(plan.nextDepartAt, formatter) }),
    plan.isParkAndRideAvailable && i18n.t('trip.noRoutes.parkAndRide'),
  ];
  const reasonIllustration = plan.reason === 'noService' ? 'nightBus' : 'route';
  return {
    illustration: plan.isParkAndRideAvailable ? 'parking' : reasonIllustration,
    title: i18n.t('trip.noRoutes.title'),
    message: sentences.filter(Boolean).join(' '),
    recoveries: listPlanRecoveries(plan, query, formatter),
  };
}
