import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components';
import { useRequestLocation } from '../../hooks/useRequestLocation';
import type { Waypoint } from '../../lib/waypoint';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { labelCoordinate } from '../../store/labelCoordinate';
import { isSavedPlaceName, type PlacePurpose, type SavedPlaceName } from '../../store/places';
import { SAVED_PLACE_NAMES, savedPlaceIcons } from './savedPlaces';

interface PlaceShortcutsProps {
  purpose: PlacePurpose;
  onChoose: (waypoint: Waypoint) => void;
  onChooseOnMap: () => void;
}

export const PlaceShortcuts = memo(function PlaceShortcutsContent({
  purpose,
  onChoose,
  onChooseOnMap,
}: PlaceShortcutsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestLocation = useRequestLocation();
  const savedPlaces = useAppSelector((state) => state.savedPlaces);
  const [isLocating, setIsLocating] = useState(false);
  const isSavingPlace = isSavedPlaceName(purpose);

  async function chooseDeviceLocation() {
    setIsLocating(true);
    const coordinate = await requestLocation();
    if (coordinate) {
      // A saved place stays where it is, so it gets an address instead of "My location".
      onChoose(
        isSavingPlace
          ? await dispatch(labelCoordinate(coordinate))
          : { ...coordinate, label: t('common.myLocation'), isDeviceLocation: true },
      );
    }
    setIsLocating(false);
  }

  function renderSavedPlace(name: SavedPlaceName) {
    const waypoint = savedPlaces[name];
    return (
      waypoint && (
        <Chip
          key={name}
          icon={savedPlaceIcons[name]}
          label={t(`places.saved.${name}`)}
          onPress={() => onChoose(waypoint)}
        />
      )
    );
  }

  return (
    <ChipRow>
      <Chip
        icon="crosshairs-gps"
        label={isLocating ? t('places.locating') : t('common.myLocation')}
        onPress={chooseDeviceLocation}
      />
      <Chip icon="map-marker-outline" label={t('places.chooseOnMap')} onPress={onChooseOnMap} />
      {!isSavingPlace && SAVED_PLACE_NAMES.map(renderSavedPlace)}
    </ChipRow>
  );
});
