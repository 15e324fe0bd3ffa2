import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ListRow, SheetHeader } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { SavedPlaceName } from '../../store/places';
import { planTripToPlace } from '../../store/trip/thunks';
import { spacing } from '../../theme';
import { savedPlaceIcons } from '../places/savedPlaces';

function SavedPlaceRow({ name }: { name: SavedPlaceName }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const place = useAppSelector((state) => state.savedPlaces[name]);
  const rowProps = {
    title: t(`trip.idle.${name}.title`),
    icon: savedPlaceIcons[name],
    hasDivider: name === 'home',
  };

  return place ? (
    <ListRow
      {...rowProps}
      subtitle={place.label}
      accessibilityLabel={t(`trip.idle.${name}.plan`, { place: place.label })}
      onPress={() => dispatch(planTripToPlace(place))}
    />
  ) : (
    <ListRow
      {...rowProps}
      subtitle={t(`trip.idle.${name}.add`)}
      trailing={<Icon name="plus" size={22} color="accent" />}
      onPress={() => navigation.navigate('PlaceSearch', { purpose: name })}
    />
  );
}

/** The sheet's content before the first search: the quickest ways to a destination. */
export function Suggestions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReady = useAppSelector(({ trip }) => Boolean(trip.query.start && trip.query.end));

  return (
    <View>
      <SheetHeader
        title={t(isReady ? 'trip.idle.readyTitle' : 'trip.idle.title')}
        caption={isReady ? t('trip.idle.readyCaption') : undefined}
      />
      <View style={styles.rows}>
        <ListRow
          title={t('trip.idle.search')}
          subtitle={t('trip.idle.searchHint')}
          icon="magnify"
          onPress={() => navigation.navigate('PlaceSearch', { purpose: 'tripEnd' })}
        />
        <SavedPlaceRow name="home" />
        <SavedPlaceRow name="work" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -spacing.sm, paddingHorizontal: spacing.gutter },
});
