import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import type { Waypoint } from '../../lib/waypoint';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { isSavedPlaceName, placeChosen, type PlacePurpose } from '../../store/places';

/** Returns a function that reports the rider's choice and closes `screenCount` screens. */
export function useChoosePlace(purpose: PlacePurpose, screenCount = 1) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation<RootScreenProps<'PlaceSearch'>['navigation']>();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useCallback(
    (waypoint: Waypoint) => {
      // A location or a label can arrive after the rider has left or chosen something else.
      if (!navigation.isFocused()) {
        return;
      }
      haptics.playSelection();
      dispatch(placeChosen({ purpose, waypoint }));
      if (isSavedPlaceName(purpose)) {
        const name = t(`places.saved.${purpose}`);
        showToast({ message: t('places.saved.confirmation', { name }), tone: 'success' });
      }
      navigation.pop(screenCount);
    },
    [dispatch, haptics, navigation, purpose, screenCount, showToast, t],
  );
}
