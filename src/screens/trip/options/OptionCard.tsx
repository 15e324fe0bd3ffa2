import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RouteOption } from '../../../api/generated';
import { Card, Tag, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { findParkStep } from '../../../store/trip/parking';
import { sizes, spacing } from '../../../theme';
import { Duration } from './Duration';
import { LegStrip } from './LegStrip';
import { OptionCaption } from './OptionCaption';
import { describeOption, describeTransfers, formatTimeRange, listSummarySteps } from './optionText';
import { findCountdown, getDurationMinutes } from './optionTiming';

/** A longer strip fills its line, so the transfer count moves to the caption. */
const MAX_SHORT_STRIP_LEG_COUNT = 4;
const NO_BREAK_SPACE = '\u00A0';

interface OptionCardProps {
  option: RouteOption;
  nowMs: number;
  isSelected: boolean;
  onPress: () => void;
}

/** Names the lot where `option` parks, or else the stop where its first ride starts. */
function findBoardingLabel(option: RouteOption, t: TFunction): string | undefined {
  const parkStep = findParkStep(option);
  if (parkStep) {
    return t('trip.options.parkAt', { lot: parkStep.to.name });
  }
  const firstRide = option.steps.find(({ transit }) => transit);
  return firstRide && t('trip.options.boardAt', { stop: firstRide.from.name });
}

export function OptionCard({ option, nowMs, isSelected, onPress }: OptionCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const countdown = findCountdown(option, nowMs);
  const transfers = describeTransfers(option).replaceAll(' ', NO_BREAK_SPACE);
  const hasRoomBesideLegs =
    width / fontScale > sizes.narrowScreen &&
    listSummarySteps(option).length <= MAX_SHORT_STRIP_LEG_COUNT;

  return (
    <Card
      accessibilityLabel={describeOption(option, countdown, formatter)}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Text variant="rowTitle" isTabular>
          {formatTimeRange(option, formatter)}
        </Text>
        <Duration minutes={getDurationMinutes(option)} variant="sheetTitle" />
      </View>
      <View style={styles.legs}>
        <LegStrip option={option} />
        {hasRoomBesideLegs && (
          <Text variant="caption" color="textMuted" style={styles.transfers}>
            {transfers}
          </Text>
        )}
      </View>
      <OptionCaption
        option={option}
        countdown={countdown}
        details={[findBoardingLabel(option, t), hasRoomBesideLegs ? undefined : transfers]}
      />
      {option.hasAfternoonReturn === false && (
        <View style={styles.warning}>
          <Tag label={t('trip.parking.noAfternoonReturn')} icon="alert" tone="warning" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: 14, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  legs: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  transfers: { flexShrink: 0 },
  warning: { alignItems: 'flex-start' },
});
