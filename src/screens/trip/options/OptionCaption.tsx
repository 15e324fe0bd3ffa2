import type { RouteOption } from '../../../api/generated';
import { Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ColorName } from '../../../theme';
import { writtenNotation } from '../formatting';
import { describeCountdown, findDayLabel } from './optionText';
import type { Countdown } from './optionTiming';

const MAX_IMMINENT_MINUTES = 10;

interface OptionCaptionProps {
  option: RouteOption;
  countdown: Countdown | undefined;
  details: (string | undefined)[];
}

function getTimingColor(countdown: Countdown | undefined): ColorName {
  if (countdown?.status === 'departed') {
    return 'warning';
  }
  const isImminent =
    countdown?.status === 'upcoming' ? countdown.minutes <= MAX_IMMINENT_MINUTES : countdown;
  return isImminent ? 'success' : 'text';
}

/** One line: when to leave, emphasized, and then `details`. */
export function OptionCaption({ option, countdown, details }: OptionCaptionProps) {
  const formatter = useFormatter();
  const timing = writtenNotation.join([
    countdown && describeCountdown(countdown, writtenNotation),
    findDayLabel(option, formatter),
  ]);

  const detailText = writtenNotation.join(details);
  if (!timing && !detailText) {
    return null;
  }

  return (
    <Text variant="caption" color="textMuted">
      <Text variant="caption" weight="bold" color={getTimingColor(countdown)}>
        {timing}
      </Text>
      {timing && detailText && ' · '}
      {detailText}
    </Text>
  );
}
