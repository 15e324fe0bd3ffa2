import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RouteOption } from '../../../api/generated';
import { Button, FadeInView, Notice, Text } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { findParkStep } from '../../../store/trip/parking';
import { getVehicle } from '../../../store/trip/query';
import { planReturnFromOption } from '../../../store/trip/thunks';
import { spacing } from '../../../theme';
import { Duration } from '../options/Duration';
import { OptionCaption } from '../options/OptionCaption';
import { describeOption, describeTransfers, formatTimeRange } from '../options/optionText';
import { findCountdown, getDurationMinutes } from '../options/optionTiming';
import { returnIcons } from '../ParkingCard';
import { StepRow } from './StepRow';
import type { TimelineRow } from './timeline';

const MIN_TITLE_WIDTH = 170;

interface OptionDetailProps {
  option: RouteOption;
  rows: TimelineRow[];
  focusedRow: TimelineRow | undefined;
  onRowPress: (row: TimelineRow) => void;
}

export function OptionDetail({ option, rows, focusedRow, onRowPress }: OptionDetailProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const countdown = findCountdown(option, useNow());
  const vehicle = useAppSelector((state) => getVehicle(state.trip.query.access));
  const parkStep = findParkStep(option);
  useAnnouncement(describeOption(option, undefined, formatter));

  return (
    <FadeInView style={styles.detail}>
      <View accessible style={styles.header}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text role="heading" variant="header" weight="extraBold" isTabular>
            {formatTimeRange(option, formatter)}
          </Text>
          <OptionCaption
            option={option}
            // A rider who is following the steps has left on time.
            countdown={countdown?.status === 'departed' ? undefined : countdown}
            details={[describeTransfers(option), t('trip.options.scheduled')]}
          />
        </View>
        <Duration minutes={getDurationMinutes(option)} variant="title" />
      </View>
      {parkStep && option.hasAfternoonReturn === false && (
        <Notice
          icon="alert"
          message={t('trip.parking.noAfternoonReturnDetail', { lot: parkStep.to.name })}
        />
      )}
      <View>
        {rows.map((row, index) => (
          <StepRow
            key={index}
            row={row}
            isFocused={row === focusedRow}
            onPress={() => onRowPress(row)}
          />
        ))}
        {parkStep && (
          <Button
            label={t(`trip.parking.planReturn.${vehicle}`)}
            icon={returnIcons[vehicle]}
            variant="secondary"
            onPress={() => dispatch(planReturnFromOption(formatter.timeZone))}
          />
        )}
      </View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  detail: { gap: 14, paddingHorizontal: spacing.gutter, paddingTop: 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
});
