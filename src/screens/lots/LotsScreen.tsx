import { useCallback } from 'react';

import { useCachedResource } from '../../hooks/useCachedResource';
import type { TabScreenProps } from '../../navigation/routes';
import { lotsResource } from '../../store/cache/resources';
import { LotsSheet } from './list/LotsSheet';
import { LotsMap } from './map/LotsMap';

export function LotsScreen({ navigation }: TabScreenProps<'Lots'>) {
  const lots = useCachedResource(lotsResource);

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
