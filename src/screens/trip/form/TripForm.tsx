import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconButton, SegmentedControl } from '../../../components';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { accessChanged, endsSwapped, queryEdited } from '../../../store/trip/slice';
import { planTrip } from '../../../store/trip/thunks';
import { createThemedStyles, shadows, spacing } from '../../../theme';
import { PointField } from './PointField';
import { TimeChip } from './TimeChip';
import { WheelchairToggle } from './WheelchairToggle';

const accessSegments = [
  { value: 'walk', icon: 'bus' },
  { value: 'drive', icon: 'car' },
  { value: 'bike', icon: 'bike' },
] as const;

export function TripForm({ onTimePress }: { onTimePress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasLargeText = useHasLargeText();
  const { start, end, time, access, isWheelchair } = useAppSelector((state) => state.trip.query);

  return (
    <View style={styles.form}>
      <Card isFloating style={styles.card}>
        <View style={styles.points}>
          <View style={styles.fields}>
            <PointField name="start" point={start} />
            <View style={styles.divider} />
            <PointField name="end" point={end} />
          </View>
          <IconButton
            icon="swap-vertical"
            variant="filled"
            accessibilityLabel={t('trip.form.swap')}
            onPress={() => dispatch(endsSwapped())}
          />
        </View>
        <SegmentedControl
          accessibilityLabel={t('trip.form.accessLabel')}
          segments={accessSegments.map((segment) => ({
            ...segment,
            label: t(`trip.form.access.${segment.value}`),
          }))}
          value={access}
          onChange={(value) => dispatch(accessChanged(value))}
        />
      </Card>
      <View style={[styles.actions, hasLargeText && styles.wrappedActions]}>
        <TimeChip time={time} onPress={onTimePress} />
        <WheelchairToggle
          isOn={isWheelchair}
          onChange={(isOn) => dispatch(queryEdited({ isWheelchair: isOn }))}
        />
        <Button
          label={t('trip.form.plan')}
          isCompact
          onPress={() => dispatch(planTrip())}
          style={[styles.planButton, hasLargeText && styles.widePlanButton]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  form: { gap: 10, pointerEvents: 'box-none' },
  card: { padding: 10, paddingTop: 0 },
  points: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fields: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  wrappedActions: { flexWrap: 'wrap' },
  planButton: { marginLeft: 'auto', boxShadow: shadows.floating },
  widePlanButton: { flexGrow: 1 },
}));
