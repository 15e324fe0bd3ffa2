import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const SHEET_POSITIONS = ['collapsed', 'half', 'expanded'] as const;

export type SheetPosition = (typeof SHEET_POSITIONS)[number];

export const INITIAL_SHEET_INDEX = SHEET_POSITIONS.indexOf('half');

const INDEX_TOLERANCE = 0.01;

/**
 * Tracks the snap point at which a sheet last rested, from the `animatedIndex` that it is given.
 * The sheet's own `onChange` misses a drag that ends exactly on the top snap point.
 */
export function useSheetPosition() {
  const animatedIndex = useSharedValue(INITIAL_SHEET_INDEX);
  const [index, setIndex] = useState(INITIAL_SHEET_INDEX);

  useAnimatedReaction(
    () => {
      const nearestIndex = Math.round(animatedIndex.get());
      return Math.abs(animatedIndex.get() - nearestIndex) < INDEX_TOLERANCE ? nearestIndex : -1;
    },
    (snapIndex) => {
      if (snapIndex >= 0) {
        scheduleOnRN(setIndex, snapIndex);
      }
    },
  );

  return { position: SHEET_POSITIONS[index], animatedIndex };
}
