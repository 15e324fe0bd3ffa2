import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ModalSheet } from '../../../components';
import type { Coordinate } from '../../../lib/coordinate';
import { useAppDispatch } from '../../../store/hooks';
import { labelCoordinate } from '../../../store/labelCoordinate';
import { placeChosen } from '../../../store/places';
import { pointLabeled } from '../../../store/trip/slice';
import { spacing } from '../../../theme';

interface DroppedPinSheetProps {
  coordinate: Coordinate;
  onClose: () => void;
}

/** Asks whether a long-pressed spot is the start or the end, without waiting for its address. */
export function DroppedPinSheet({ coordinate, onClose }: DroppedPinSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [label, setLabel] = useState<string>(t('trip.map.droppedPin'));

  useEffect(() => {
    dispatch(labelCoordinate(coordinate)).then((waypoint) => {
      setLabel(waypoint.label);
      dispatch(pointLabeled({ ...coordinate, label: waypoint.label }));
    });
  }, [coordinate, dispatch]);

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
