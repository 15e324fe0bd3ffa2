import type { IconName } from '../../components';
import type { SavedPlaceName } from '../../store/places';

export const SAVED_PLACE_NAMES: SavedPlaceName[] = ['home', 'work'];

export const savedPlaceIcons: Record<SavedPlaceName, IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
};
