import { hoursToMilliseconds, roundToNearestMinutes } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ModalSheet, Notice, SegmentedControl, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { clampDeparture, DEPART_NOW, isPastTime, type TripTime } from '../../../store/trip/query';
import { queryEdited } from '../../../store/trip/slice';
import { spacing } from '../../../theme';

const MODES = ['depart', 'arrive'] as const;
const SUGGESTED_TRAVEL_MS = hoursToMilliseconds(1);

/** Until the rider picks a time: now for a departure, and about an hour later for an arrival. */
function getDefaultTime(mode: (typeof MODES)[number], nowMs: number): Date {
  return mode === 'depart'
    ? roundToNearestMinutes(nowMs, { roundingMethod: 'floor' })
    : roundToNearestMinutes(nowMs + SUGGESTED_TRAVEL_MS, { nearestTo: 15 });
}

export function TimeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { DateTimeField } = useServices().datePicker;
  const { timeZone } = useFormatter();
  const nowMs = useNow();
  const time = useAppSelector((state) => state.trip.query.time);
  const [mode, setMode] = useState(time.mode === 'now' ? 'depart' : time.mode);
  const [pickedDate, setPickedDate] = useState(time.mode === 'now' ? null : new Date(time.timeMs));

  const date = pickedDate ?? getDefaultTime(mode, nowMs);
  const draft: TripTime = { mode, timeMs: date.getTime() };
  const fieldProps = { value: date, timeZone, onChange: setPickedDate };

  function applyTime(newTime: TripTime) {
    dispatch(queryEdited({ time: clampDeparture(newTime, nowMs) }));
    onClose();
  }

  return (
    <ModalSheet title={t('trip.time.title')} onClose={onClose}>
      <SegmentedControl
        accessibilityLabel={t('trip.time.modeLabel')}
        segments={MODES.map((value) => ({ value, label: t(`trip.time.mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <View>
        <View style={styles.field}>
          <Text aria-hidden variant="rowTitle">
            {t('trip.time.date')}
          </Text>
          <DateTimeField
            {...fieldProps}
            mode="date"
            accessibilityLabel={t('trip.time.date')}
            minimumDate={new Date(Math.min(nowMs, date.getTime()))}
          />
        </View>
        <View style={styles.field}>
          <Text aria-hidden variant="rowTitle">
            {t('trip.time.time')}
          </Text>
          <DateTimeField {...fieldProps} mode="time" accessibilityLabel={t('trip.time.time')} />
        </View>
      </View>
      {pickedDate && isPastTime(draft, nowMs) && (
        <Notice icon="clock-alert-outline" message={t(`trip.time.past.${mode}`)} />
      )}
      <View style={styles.buttons}>
        <Button label={t('trip.time.done')} onPress={() => applyTime(draft)} />
        <Button
          label={t('trip.time.now')}
          variant="secondary"
          onPress={() => applyTime(DEPART_NOW)}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  buttons: { gap: spacing.sm },
});
