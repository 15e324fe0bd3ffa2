import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Lot } from '../../../api/generated';
import { Icon, type IconName, Text } from '../../../components';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';

const MIN_TILE_WIDTH = 88;
const MAX_TILE_NOTE_LENGTH = 20;

interface Amenity {
  icon: IconName;
  title: string;
  caption: string;
  isPresent: boolean;
}

/** Whether the bike notes need a section of their own instead of the tile's caption. */
export function hasBikeNotesSection({ bikeNotes, bikeRacks, bikeLockers }: Lot): boolean {
  const isCaptionTaken = Boolean(bikeRacks && bikeLockers);
  return bikeNotes ? isCaptionTaken || bikeNotes.length > MAX_TILE_NOTE_LENGTH : false;
}

function describeSpaces({ spaces }: Lot, t: TFunction): Amenity {
  return spaces === null
    ? {
        icon: 'car',
        title: t('lots.detail.spaces'),
        caption: t('lots.notListed'),
        isPresent: false,
      }
    : {
        icon: 'car',
        title: t('lots.spaces', { count: spaces }),
        caption: t('lots.detail.capacity'),
        isPresent: true,
      };
}

function describeLighting({ lighted }: Lot, t: TFunction): Amenity {
  const answer = lighted ? t('lots.detail.yes') : t('lots.detail.no');
  return {
    icon: lighted === false ? 'lightbulb-off-outline' : 'lightbulb-on-outline',
    title: t('lots.detail.lighted'),
    caption: lighted === null ? t('lots.notListed') : answer,
    isPresent: lighted === true,
  };
}

function describeBikeParking(lot: Lot, t: TFunction): Amenity {
  const { bikeRacks, bikeLockers } = lot;
  const shortNotes = hasBikeNotesSection(lot) ? null : lot.bikeNotes;

  if (bikeRacks && bikeLockers) {
    return {
      icon: 'bike',
      title: t('lots.detail.bike.title'),
      caption: t('lots.detail.bike.both'),
      isPresent: true,
    };
  }
  if (bikeRacks || bikeLockers) {
    return {
      icon: 'bike',
      title: t(`lots.detail.bike.${bikeRacks ? 'racks' : 'lockers'}`),
      caption: shortNotes || t('lots.detail.bike.available'),
      isPresent: true,
    };
  }
  const isKnownAbsent = bikeRacks === false && bikeLockers === false;
  return {
    icon: 'bike',
    title: t('lots.detail.bike.title'),
    caption: shortNotes || (isKnownAbsent ? t('lots.detail.bike.none') : t('lots.notListed')),
    isPresent: false,
  };
}

export function AmenityTiles({ lot }: { lot: Lot }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const amenities = [describeSpaces(lot, t), describeLighting(lot, t), describeBikeParking(lot, t)];

  return (
    <View style={styles.tiles}>
      {amenities.map(({ icon, title, caption, isPresent }) => (
        <View
          key={icon}
          accessible
          role="group"
          accessibilityLabel={`${title}, ${caption}`}
          style={[
            styles.tile,
            width <= sizes.narrowScreen && styles.narrowTile,
            hasLargeText && styles.rowTile,
          ]}
        >
          <Icon name={icon} size={24} color={isPresent ? 'accent' : 'textMuted'} />
          <View style={styles.labels}>
            <Text variant="label" weight="bold">
              {title}
            </Text>
            <Text variant="badge" weight="medium" color="textMuted">
              {caption}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.lg },
  tile: {
    flexGrow: 1,
    flexBasis: MIN_TILE_WIDTH,
    gap: 6,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  narrowTile: { paddingLeft: 10, paddingRight: 2 },
  rowTile: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flexShrink: 1 },
}));
