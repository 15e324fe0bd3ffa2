import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Lot } from '../../../api/generated';
import { Button } from '../../../components';
import { useOpenLink } from '../../../hooks/useOpenLink';
import type { RootScreenProps, TripLotRequest } from '../../../navigation/routes';
import { sizes, spacing } from '../../../theme';
import { useClosure } from '../useClosure';

interface LotActionsProps {
  lot: Lot;
  /** Gives every button a line of its own. */
  isStacked?: boolean;
}

export function LotActions({ lot, isStacked }: LotActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'LotDetail'>['navigation']>();
  const openLink = useOpenLink();
  const closure = useClosure(lot);
  const hasRoomForIcons = useWindowDimensions().width > sizes.narrowScreen;
  const { id: lotId, name, lat, lng } = lot;
  const canRide = lot.routes.length > 0 && !closure?.isClosed;

  function openTrip(intent: TripLotRequest['intent']) {
    const lotRequest = { intent, lot: { label: name, lat, lng, lotId } };
    navigation.popTo('Tabs', { screen: 'Trip', params: { lotRequest } });
  }

  return (
    <View style={styles.actions}>
      {canRide && (
        <Button icon="bus" label={t('lots.detail.ride')} onPress={() => openTrip('ride')} />
      )}
      <View style={[styles.actions, !isStacked && styles.row]}>
        <Button
          variant={canRide ? 'secondary' : 'primary'}
          icon={hasRoomForIcons ? 'directions' : undefined}
          label={t('lots.detail.directions')}
          onPress={() => openTrip('directions')}
          style={styles.directions}
        />
        <Button
          variant="secondary"
          icon={hasRoomForIcons ? 'open-in-new' : undefined}
          label={t('lots.detail.openInMaps')}
          onPress={() => openLink((links) => links.openMapLocation({ lat, lng }, name))}
          style={styles.openInMaps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  directions: { flexGrow: 3 },
  openInMaps: { flexGrow: 1, flexShrink: 1 },
});
