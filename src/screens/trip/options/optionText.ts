import type { RouteOption, RouteStep } from '../../../api/generated';
import { formatSpokenDuration, type Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { formatWhen, getInstantDayOffset, type Notation, spokenNotation } from '../formatting';
import { describeLeg } from '../steps/stepText';
import { type Countdown, getDurationMinutes, hasRide } from './optionTiming';

/** A shorter walk would crowd the card without informing the choice. */
const MIN_LISTED_WALK_MINUTES = 2;

/** "6:49 – 7:33 AM", or "11:50 AM – 12:30 PM" across noon or midnight. */
export function formatTimeRange({ departAt, arriveAt }: RouteOption, formatter: Formatter) {
  const getHalfDay = (instant: string) => formatter.formatInstant(instant, 'yyyy-MM-dd a');
  const pattern = getHalfDay(departAt) === getHalfDay(arriveAt) ? 'h:mm' : 'h:mm a';
  return i18n.t('trip.options.timeRange', {
    departure: formatter.formatInstant(departAt, pattern),
    arrival: formatter.formatTime(arriveAt),
  });
}

/** Names the day of an option that does not both leave and arrive today. */
export function findDayLabel({ departAt, arriveAt }: RouteOption, formatter: Formatter) {
  if (getInstantDayOffset(departAt, formatter) !== 0) {
    return formatter.formatRelativeDate(formatter.getCalendarDate(departAt), 'weekday');
  }
  return getInstantDayOffset(arriveAt, formatter) === 0
    ? undefined
    : i18n.t('trip.options.arrives', { when: formatWhen(arriveAt, formatter) });
}

export function describeCountdown(countdown: Countdown, notation: Notation): string {
  switch (countdown.status) {
    case 'upcoming':
      return i18n.t('trip.options.leaveIn', {
        duration: notation.formatDuration(countdown.minutes),
      });
    case 'now':
      return i18n.t('trip.options.leaveNow');
    case 'departed':
      return i18n.t('trip.options.departed');
  }
}

export function describeTransfers(option: RouteOption): string {
  return hasRide(option)
    ? i18n.t('trip.options.transfers', { count: option.transfers })
    : i18n.t('trip.options.noRide');
}

/** Returns the steps that summarize `option` on its card. */
export function listSummarySteps({ steps }: RouteOption): RouteStep[] {
  return steps.filter(({ mode, durationMin, transit }, index) => {
    const previous: RouteStep | undefined = steps[index - 1];
    if (mode === 'walk') {
      const isInnerStep = index > 0 && index < steps.length - 1;
      return !isInnerStep || durationMin >= MIN_LISTED_WALK_MINUTES;
    }
    return !(transit?.isInSeatTransfer && transit.routeName === previous?.transit?.routeName);
  });
}

export function describeOption(
  option: RouteOption,
  countdown: Countdown | undefined,
  formatter: Formatter,
): string {
  const legs = listSummarySteps(option).map((step) =>
    step.mode === 'park'
      ? i18n.t('trip.map.lot', { name: step.to.name })
      : describeLeg(step, spokenNotation),
  );
  return spokenNotation.join([
    i18n.t('trip.options.spokenTimes', {
      departure: formatWhen(option.departAt, formatter),
      arrival: formatWhen(option.arriveAt, formatter),
      duration: formatSpokenDuration(getDurationMinutes(option)),
    }),
    legs.join(i18n.t('trip.options.spokenLegSeparator')),
    describeTransfers(option),
    countdown && describeCountdown(countdown, spokenNotation),
    option.hasAfternoonReturn === false && i18n.t('trip.parking.noAfternoonReturn'),
  ]);
}
