import { useEffect, useState } from 'react';

import type { Coordinate } from '../lib/coordinate';
import { useAppDispatch } from '../store/hooks';
import { labelCoordinate } from '../store/labelCoordinate';

/** Returns the label of `coordinate`, or undefined while it is being looked up. */
export function useCoordinateLabel(coordinate: Coordinate | undefined): string | undefined {
  const dispatch = useAppDispatch();
  const [label, setLabel] = useState<string>();

  useEffect(() => {
    let isCurrent = true;
    setLabel(undefined);
    if (coordinate) {
      dispatch(labelCoordinate(coordinate)).then(
        (waypoint) => isCurrent && setLabel(waypoint.label),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [coordinate, dispatch]);

  return label;
}
