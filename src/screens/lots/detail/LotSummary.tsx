import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lot } from '../../../api/generated';
import { Notice, Tag, Text } from '../../../components';
import { formatDistance, formatSpokenDistance } from '../../../i18n/formatter';
import { getDistanceMeters } from '../../../lib/coordinate';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectOrigin } from '../selectors';
import { useClosure } from '../useClosure';

export function LotSummary({ lot }: { lot: Lot }) {
  const { t } = useTranslation();
  const origin = useAppSelector(selectOrigin);
  const closure = useClosure(lot);
  const distanceMeters = origin && getDistanceMeters(origin, lot);

  return (
    <>
      <View style={styles.titleLine}>
        <Text role="heading" variant="title" style={styles.name}>
          {lot.name}
        </Text>
        {distanceMeters !== null && (
          <View
            accessible
            role="group"
            accessibilityLabel={t('lots.spoken.distance', {
              distance: formatSpokenDistance(distanceMeters),
            })}
            style={styles.distance}
          >
            <Tag label={formatDistance(distanceMeters)} />
          </View>
        )}
      </View>
      {lot.intersection ? <Text color="textMuted">{lot.intersection}</Text> : null}
      {closure && (
        <Notice
          icon="boom-gate-outline"
          message={t('lots.closure.withReason', { period: closure.period, reason: closure.reason })}
          style={styles.closure}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1 },
  distance: { marginTop: 6 },
  closure: { marginTop: spacing.md },
});
