import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { optionClosed } from '../../store/trip/slice';
import { buildTimeline, type TimelineRow } from './steps/timeline';

/** Returns the selected option and, while it is open, its timeline and the focused row. */
export function useSelectedOption() {
  const dispatch = useAppDispatch();
  const { search, selectedIndex, isOptionOpen } = useAppSelector((state) => state.trip);
  const [pressedRow, focusRow] = useState<TimelineRow>();
  const result = search.status === 'loaded' ? search : undefined;
  const option = result?.plan.options.at(selectedIndex);

  const rows = useMemo(
    () => (isOptionOpen && option && result ? buildTimeline(option, result.ends) : undefined),
    [isOptionOpen, option, result],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isOptionOpen || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        dispatch(optionClosed());
        return true;
      });
      return () => subscription.remove();
    }, [dispatch, isOptionOpen]),
  );

  return { option, rows, focusedRow: rows?.find((row) => row === pressedRow), focusRow };
}
