import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteOption } from '../../../api/generated';
import { Button, FadeInView, SheetHeader } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNow } from '../../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { openOption, planTrip } from '../../../store/trip/thunks';
import { spacing } from '../../../theme';
import { OptionCard } from './OptionCard';
import { getAdjacentTimes } from './optionTiming';

export function OptionList({ options }: { options: RouteOption[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const { query, selectedIndex } = useAppSelector((state) => state.trip);
  const { earlier, later } = getAdjacentTimes(query.time, options, nowMs);
  const title = t('trip.options.count', { count: options.length });
  useAnnouncement(title);

  return (
    <FadeInView>
      <SheetHeader
        title={title}
        caption={t(query.isWheelchair ? 'trip.options.wheelchair' : 'trip.options.scheduled')}
      />
      <View style={styles.list}>
        {options.map((option, index) => (
          <OptionCard
            key={option.index}
            option={option}
            nowMs={nowMs}
            isSelected={index === selectedIndex}
            onPress={() => dispatch(openOption(index))}
          />
        ))}
        {later && (
          <View style={styles.paging}>
            <Button
              label={t('trip.options.earlier')}
              accessibilityLabel={t('trip.options.earlierLabel')}
              icon="arrow-up"
              variant="secondary"
              isDisabled={!earlier}
              onPress={() => earlier && dispatch(planTrip({ time: earlier }))}
              style={styles.pagingButton}
            />
            <Button
              label={t('trip.options.later')}
              accessibilityLabel={t('trip.options.laterLabel')}
              icon="arrow-down"
              variant="secondary"
              onPress={() => dispatch(planTrip({ time: later }))}
              style={styles.pagingButton}
            />
          </View>
        )}
      </View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: spacing.gutter },
  paging: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  pagingButton: { flexGrow: 1 },
});
