import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Lot } from '../../../api/generated';
import { Notice, Tag, Text } from '../../../components';
import { formatDistance, formatSpokenDistance } from '../../../i18n/formatter';
import { getDistanceMeters } from '../../../lib/coordinate';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectOrigin } from '../selectors';
import { useClosure } from '../useClosure';

/** When the name would get less than this, the distance moves to a line of its own. */
const MIN_NAME_WIDTH = 180;
const LONG_NAME_LENGTH = 28;

export function LotSummary({ lot }: { lot: Lot }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const origin = useAppSelector(selectOrigin);
  const closure = useClosure(lot);
  const distanceMeters = origin && getDistanceMeters(origin, lot);

  return (
    <>
      <View style={styles.titleLine}>
        <Text
          role="heading"
          variant={lot.name.length > LONG_NAME_LENGTH ? 'sheetTitle' : 'title'}
          style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
        >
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
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  distance: { marginVertical: 6 },
  closure: { marginTop: spacing.md },
});
