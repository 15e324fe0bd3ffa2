import { useCallback, useEffect } from 'react';

import { useCachedResource } from '../../hooks/useCachedResource';
import type { TabScreenProps } from '../../navigation/routes';
import { lotsResource } from '../../store/cache/resources';
import { useAppDispatch } from '../../store/hooks';
import { locateDevice } from '../../store/location';
import { LotsSheet } from './list/LotsSheet';
import { LotsMap } from './map/LotsMap';

export function LotsScreen({ navigation }: TabScreenProps<'Lots'>) {
  const dispatch = useAppDispatch();
  const lots = useCachedResource(lotsResource);

  useEffect(() => {
    dispatch(locateDevice({ canPrompt: true }));
  }, [dispatch]);

  const openLot = useCallback(
    (lotId: string) => navigation.navigate('LotDetail', { lotId }),
    [navigation],
  );

  return (
    <LotsMap onOpenLot={openLot}>
      <LotsSheet lots={lots} onOpenLot={openLot} />
    </LotsMap>
  );
}
