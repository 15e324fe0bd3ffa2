import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';
import { SheetHandle } from '../sheet/SheetHandle';
import { commonSheetProps } from '../sheet/sheetProps';
import {
  INITIAL_SHEET_INDEX,
  SHEET_POSITIONS,
  type SheetPosition,
  useSheetPosition,
} from './sheetPosition';
import { ThemedMap, type ThemedMapProps } from './ThemedMap';

const COLLAPSED_SHEET_HEIGHT = 112;
/** With the margin that the camera adds, keeps a pin from lying under the back button. */
const BACK_BUTTON_CLEARANCE = 28;
const MIN_SNAP_DISTANCE = 24;

export interface MapSheetHandle {
  snapTo(position: SheetPosition): void;
}

interface MapSheetLayoutProps {
  ref?: Ref<MapSheetHandle>;
  map: Omit<ThemedMapProps, 'padding' | 'cameraResetKey'>;
  /** Floats at the top, inside the gutter. The camera keeps its content below it. */
  topOverlay?: ReactNode;
  /** Floats in the top left corner. The expanded sheet stops below it. */
  backButton?: ReactNode;
  /** One floating `IconButton` that follows the sheet's top right corner. */
  mapButton?: ReactNode;
  /** The share of the layout's height that the sheet covers in the `half` position. */
  halfHeightRatio?: number;
  minHalfHeight?: number;
  /** The sheet's content. Scroll it with `SheetList` or `BottomSheetScrollView`. */
  children: ReactNode;
}

const SheetPositionContext = createContext<SheetPosition>('half');

function PositionHandle() {
  const { t } = useTranslation();
  const { snapToIndex } = useBottomSheet();
  const position = useContext(SheetPositionContext);
  const nextIndex = (SHEET_POSITIONS.indexOf(position) + 1) % SHEET_POSITIONS.length;
  return (
    <SheetHandle
      accessibilityLabel={t(
        position === 'expanded' ? 'common.collapseSheet' : 'common.expandSheet',
      )}
      onPress={() => snapToIndex(nextIndex)}
    />
  );
}

/** A full-size map under a sheet with three snap points. The camera fits the uncovered area. */
export function MapSheetLayout({
  ref,
  map,
  topOverlay,
  mapButton,
  backButton,
  halfHeightRatio = 0.47,
  minHalfHeight = 0,
  children,
}: MapSheetLayoutProps) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const sheetRef = useRef<BottomSheet>(null);
  const sheetTop = useSharedValue(windowHeight);
  const [height, setHeight] = useState(windowHeight);
  const [overlayHeight, setOverlayHeight] = useState(0);
  const { position, animatedIndex } = useSheetPosition();

  const overlayTop = insets.top + spacing.sm;
  const expandedHeight =
    height - (backButton ? overlayTop + sizes.touchTarget + spacing.sm : insets.top);
  const halfHeight = Math.max(
    Math.round(height * halfHeightRatio),
    minHalfHeight,
    COLLAPSED_SHEET_HEIGHT + MIN_SNAP_DISTANCE,
  );
  const snapPoints = useMemo(
    () => [COLLAPSED_SHEET_HEIGHT, halfHeight, expandedHeight],
    [halfHeight, expandedHeight],
  );

  const paddingTop = overlayTop + (backButton ? BACK_BUTTON_CLEARANCE : overlayHeight);
  // The expanded sheet hides the map, which keeps the camera of the half position meanwhile.
  const paddingBottom = position === 'collapsed' ? COLLAPSED_SHEET_HEIGHT : halfHeight;
  const padding = useMemo(
    () => ({ top: paddingTop, right: 0, bottom: paddingBottom, left: 0 }),
    [paddingTop, paddingBottom],
  );

  const mapButtonStyle = useAnimatedStyle(() => {
    const translateY = sheetTop.get() - sizes.touchTarget - spacing.lg;
    return { opacity: translateY < paddingTop ? 0 : 1, transform: [{ translateY }] };
  });

  useImperativeHandle(ref, () => ({
    snapTo: (target) => sheetRef.current?.snapToIndex(SHEET_POSITIONS.indexOf(target)),
  }));

  return (
    <View style={styles.layout} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View style={StyleSheet.absoluteFill}>
        <ThemedMap {...map} padding={padding} cameraResetKey={`${paddingTop},${halfHeight}`} />
      </View>
      {mapButton && (
        <Animated.View style={[styles.mapButton, mapButtonStyle]}>{mapButton}</Animated.View>
      )}
      <View
        style={[styles.topOverlay, { top: overlayTop }]}
        onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
      >
        {topOverlay}
      </View>
      {backButton && <View style={[styles.backButton, { top: overlayTop }]}>{backButton}</View>}
      <SheetPositionContext value={position}>
        <BottomSheet
          {...commonSheetProps}
          ref={sheetRef}
          index={INITIAL_SHEET_INDEX}
          snapPoints={snapPoints}
          animateOnMount={false}
          animatedIndex={animatedIndex}
          animatedPosition={sheetTop}
          enableDynamicSizing={false}
          handleComponent={PositionHandle}
        >
          {children}
        </BottomSheet>
      </SheetPositionContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, overflow: 'hidden' },
  topOverlay: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  backButton: { position: 'absolute', left: spacing.gutter },
  mapButton: { position: 'absolute', top: 0, right: spacing.gutter },
});
