import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ModalSheet } from '../../../components';
import { useCoordinateLabel } from '../../../hooks/useCoordinateLabel';
import type { Coordinate } from '../../../lib/coordinate';
import { useAppDispatch } from '../../../store/hooks';
import { placeChosen } from '../../../store/places';
import { spacing } from '../../../theme';

interface DroppedPinSheetProps {
  coordinate: Coordinate;
  onClose: () => void;
}

/** Asks whether a long-pressed spot is the start or the end, without waiting for its address. */
export function DroppedPinSheet({ coordinate, onClose }: DroppedPinSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const label = useCoordinateLabel(coordinate) ?? t('places.droppedPin');

  function choosePoint(purpose: 'tripStart' | 'tripEnd') {
    dispatch(placeChosen({ purpose, waypoint: { ...coordinate, label } }));
    onClose();
  }

  return (
    <ModalSheet title={label} onClose={onClose}>
      <View style={styles.buttons}>
        <Button
          label={t('trip.map.setEnd')}
          icon="flag-checkered"
          onPress={() => choosePoint('tripEnd')}
        />
        <Button
          label={t('trip.map.setStart')}
          icon="record-circle"
          variant="secondary"
          onPress={() => choosePoint('tripStart')}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
