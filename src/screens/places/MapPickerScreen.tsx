import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, Button, Icon, Text, ThemedMap } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCoordinateLabel } from '../../hooks/useCoordinateLabel';
import type { RootScreenProps } from '../../navigation/routes';
import type { MapMarker } from '../../services/map';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, fixedColors, radius, shadows, spacing } from '../../theme';
import { useChoosePlace } from './useChoosePlace';

const STREET_ZOOM = 14;
const PIN_SIZE = 48;
/** The picker and the search screen under it. */
const CLOSED_SCREEN_COUNT = 2;
const NO_MARKERS: MapMarker[] = [];
/** The panel overlaps the map's bottom edge. Equal top padding keeps the camera under the pin. */
const MAP_PADDING = { top: radius.sheet, right: 0, bottom: radius.sheet, left: 0 };

/** Chooses a point by moving the map under a fixed pin: the button alternative to a long press. */
export function MapPickerScreen({ route }: RootScreenProps<'MapPicker'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const choosePlace = useChoosePlace(route.params.purpose, CLOSED_SCREEN_COUNT);
  const deviceCoordinate = useAppSelector((state) => state.location.coordinate);
  const [center, setCenter] = useState(deviceCoordinate ?? undefined);
  const label = useCoordinateLabel(center);
  useAnnouncement(label);

  const cameraTarget = useMemo(
    () => (deviceCoordinate ? { center: deviceCoordinate, zoom: STREET_ZOOM } : undefined),
    [deviceCoordinate],
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <ThemedMap
          accessibilityLabel={t('places.picker.map')}
          cameraTarget={cameraTarget}
          padding={MAP_PADDING}
          markers={NO_MARKERS}
          onCameraIdle={(camera) => setCenter(camera.center)}
        />
        <View style={styles.pin}>
          <Icon name="map-marker" size={PIN_SIZE} customColor={fixedColors.destination} />
        </View>
      </View>
      <View style={[styles.backButton, { top: top + spacing.sm }]}>
        <BackButton isFloating />
      </View>
      <View style={[styles.panel, { paddingBottom: bottom + spacing.lg }]}>
        <View>
          <Text variant="caption" color="textMuted">
            {t('places.picker.instruction')}
          </Text>
          {/* One line, because a change of height would move the map under the pin. */}
          <Text role="heading" variant="sheetTitle" numberOfLines={1}>
            {label ?? t('places.picker.findingAddress')}
          </Text>
        </View>
        <Button
          label={t('places.picker.confirm')}
          isDisabled={!center}
          onPress={() =>
            center && choosePlace({ ...center, label: label ?? t('places.droppedPin') })
          }
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  pin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    // Lifts the pin's tip, rather than its middle, to the center.
    paddingBottom: PIN_SIZE - spacing.sm,
    pointerEvents: 'none',
  },
  backButton: { position: 'absolute', left: spacing.gutter },
  panel: {
    gap: spacing.lg,
    marginTop: -radius.sheet,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
    boxShadow: shadows.sheet,
  },
}));
