import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteOption } from '../../../api/generated';
import { Card, Tag, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme';
import { Duration } from './Duration';
import { LegStrip } from './LegStrip';
import { OptionCaption } from './OptionCaption';
import { describeOption, formatTimeRange, listCardDetails } from './optionText';
import { findCountdown, getDurationMinutes } from './optionTiming';

interface OptionCardProps {
  option: RouteOption;
  nowMs: number;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({ option, nowMs, isSelected, onPress }: OptionCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const countdown = findCountdown(option, nowMs);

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
      <LegStrip option={option} />
      <OptionCaption option={option} countdown={countdown} details={listCardDetails(option)} />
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
  warning: { alignItems: 'flex-start' },
});
