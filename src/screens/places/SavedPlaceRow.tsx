import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, ListRow, useConfirm } from '../../components';
import type { Waypoint } from '../../lib/waypoint';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type SavedPlaceName, savedPlaceRemoved } from '../../store/places';
import { createThemedStyles, sizes } from '../../theme';
import { savedPlaceIcons } from './savedPlaces';

interface SavedPlaceRowProps {
  name: SavedPlaceName;
  onChoose: (waypoint: Waypoint) => void;
}

export function SavedPlaceRow({ name, onChoose }: SavedPlaceRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'PlaceSearch'>['navigation']>();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const waypoint = useAppSelector((state) => state.savedPlaces[name]);
  const title = t(`places.saved.${name}`);

  async function removePlace({ label }: Waypoint) {
    const isConfirmed = await confirm({
      title: t('places.saved.removeTitle', { name: title }),
      message: t('places.saved.removeMessage', { label }),
      confirmLabel: t('places.saved.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(savedPlaceRemoved(name));
    }
  }

  if (!waypoint) {
    return (
      <ListRow
        icon={savedPlaceIcons[name]}
        title={t(`places.saved.add.${name}`)}
        subtitle={t('places.saved.addHint')}
        trailing={
          <View style={styles.addIcon}>
            <Icon name="plus" size={22} color="accent" />
          </View>
        }
        onPress={() => navigation.push('PlaceSearch', { purpose: name })}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.place}>
        <ListRow
          icon={savedPlaceIcons[name]}
          title={title}
          subtitle={waypoint.label}
          trailing={false}
          hasDivider={false}
          onPress={() => onChoose(waypoint)}
        />
      </View>
      <IconButton
        icon="trash-can-outline"
        iconSize={22}
        color="textMuted"
        accessibilityLabel={t('places.saved.remove', { name: title })}
        onPress={() => removePlace(waypoint)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  place: { flex: 1 },
  addIcon: { width: sizes.touchTarget, alignItems: 'center' },
}));
