import { memo } from 'react';
import { Text as NativeText, View } from 'react-native';

import type { Place } from '../../api/generated';
import { type IconName, IconTile, Text, Touchable } from '../../components';
import type { Waypoint } from '../../lib/waypoint';
import { createThemedStyles, fonts, spacing } from '../../theme';
import { splitByMatches } from './highlight';

const kindIcons: Record<Place['kind'], IconName> = {
  address: 'map-marker-outline',
  intersection: 'sign-direction',
  street: 'road-variant',
  stop: 'bus-stop',
  lot: 'parking',
};

interface PlaceRowProps {
  place: Place;
  query: string;
  onChoose: (waypoint: Waypoint) => void;
}

export const PlaceRow = memo(function PlaceRowContent({ place, query, onChoose }: PlaceRowProps) {
  const styles = useStyles();
  const { label, detail, kind, lat, lng, lotId } = place;

  function highlightMatches(text: string) {
    return splitByMatches(text, query).map((segment, index) => (
      <NativeText key={index} style={segment.isMatch && styles.match}>
        {segment.text}
      </NativeText>
    ));
  }

  return (
    <Touchable
      accessibilityLabel={detail ? `${label}, ${detail}` : label}
      onPress={() => onChoose({ label, lat, lng, lotId })}
      style={styles.row}
    >
      <IconTile icon={kindIcons[kind]} tone="neutral" size={40} />
      <View style={styles.labels}>
        <Text variant="input">{highlightMatches(label)}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {highlightMatches(detail)}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  labels: { flex: 1 },
  match: { fontFamily: fonts.extraBold },
}));
