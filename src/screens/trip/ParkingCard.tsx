import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, getModeIcon, IconButton, IconTile, Text } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch } from '../../store/hooks';
import type { Parking } from '../../store/trip/parking';
import { parkingRemoved } from '../../store/trip/slice';
import { planReturnTrip } from '../../store/trip/thunks';
import { spacing } from '../../theme';

export const returnIcons = { drive: 'car-arrow-left', bike: 'bike' } as const;

/** Where the rider parked, with the way back to it. */
export function ParkingCard({ parking }: { parking: Parking }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { timeZone } = useFormatter();
  const { vehicle, lotName } = parking;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={getModeIcon(vehicle)} />
        <View accessible style={styles.labels}>
          <Text variant="caption" color="textMuted">
            {t(`trip.parking.title.${vehicle}`)}
          </Text>
          <Text variant="rowTitle">{lotName}</Text>
        </View>
        <IconButton
          icon="close"
          iconSize={20}
          color="textMuted"
          accessibilityLabel={t('trip.parking.dismiss')}
          onPress={() => dispatch(parkingRemoved())}
        />
      </View>
      <Button
        label={t(`trip.parking.planReturn.${vehicle}`)}
        icon={returnIcons[vehicle]}
        variant="secondary"
        onPress={() => dispatch(planReturnTrip(parking, timeZone))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: spacing.gutter, padding: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
