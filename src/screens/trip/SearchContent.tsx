import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { Coordinate } from '../../lib/coordinate';
import { useAppSelector } from '../../store/hooks';
import { isExpired, isParked } from '../../store/trip/parking';
import { DEVICE_LOCATION } from '../../store/trip/query';
import type { TripSearch } from '../../store/trip/slice';
import { spacing } from '../../theme';
import { OptionList } from './options/OptionList';
import { OptionListSkeleton } from './options/OptionListSkeleton';
import { ParkingCard } from './ParkingCard';
import { ProblemState } from './problems/ProblemState';
import { Suggestions } from './Suggestions';
import { ViaBanner } from './ViaBanner';

interface SearchContentProps {
  onChangeTime: () => void;
}

function SearchState({ search, onChangeTime }: SearchContentProps & { search: TripSearch }) {
  if (search.status === 'idle') {
    return <Suggestions />;
  }
  if (search.status === 'loading') {
    return <OptionListSkeleton key={search.requestId} />;
  }
  if (search.status === 'loaded' && search.plan.options.length > 0) {
    return <OptionList options={search.plan.options} />;
  }
  return <ProblemState outcome={search} onChangeTime={onChangeTime} />;
}

/** Most riders who ask for directions to a lot will drive there. */
function DriveToLotButton({ lot: { lat, lng } }: { lot: Coordinate }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Button
      label={t('trip.options.driveToLot')}
      icon="car"
      variant="secondary"
      onPress={() => openLink((links) => links.openDrivingDirections({ lat, lng }))}
      style={styles.driveButton}
    />
  );
}

/** The sheet's content while no option is open. */
export function SearchContent({ onChangeTime }: SearchContentProps) {
  const nowMs = useNow();
  const { query, search, parking } = useAppSelector((state) => state.trip);
  const { end, via } = query;
  const parkingCard = parking && !isExpired(parking, nowMs) && via?.role !== 'return' && (
    <ParkingCard parking={parking} />
  );
  // While the rider is still choosing the outbound trip, its options come first.
  const isParkingFirst = search.status === 'idle' || (parking !== null && isParked(parking, nowMs));

  return (
    <>
      {via && <ViaBanner via={via} />}
      {isParkingFirst && parkingCard}
      {!via && end !== DEVICE_LOCATION && end?.lotId && <DriveToLotButton lot={end} />}
      <SearchState search={search} onChangeTime={onChangeTime} />
      {!isParkingFirst && parkingCard}
    </>
  );
}

const styles = StyleSheet.create({
  driveButton: { marginHorizontal: spacing.gutter },
});
