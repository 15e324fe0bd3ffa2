import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Text } from '../../components';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme';
import { AqiBadge } from './AqiBadge';
import { AQI_BANDS, MAX_SCALE_AQI } from './aqiScale';

const RANGE_WIDTH = 78;

export function AqiExplanation() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="rowTitle">
        {t('air.explanation.title')}
      </Text>
      <Text variant="label" weight="medium" color="textMuted" style={styles.text}>
        {t('air.explanation.text')}
      </Text>
      {AQI_BANDS.map(({ category, minAqi, maxAqi }) => {
        const name = t(`air.categories.${category}.full`);
        const values = { category: name, min: minAqi, max: maxAqi };
        const isOpenRange = maxAqi === MAX_SCALE_AQI;
        return (
          <View
            key={category}
            accessible
            role="group"
            accessibilityLabel={t(
              isOpenRange ? 'air.explanation.spokenOpenRange' : 'air.explanation.spokenRange',
              values,
            )}
            style={hasLargeText ? styles.stackedBand : styles.band}
          >
            <AqiBadge
              category={category}
              label={t(isOpenRange ? 'air.explanation.openRange' : 'air.explanation.range', values)}
              style={{ minWidth: RANGE_WIDTH * fontScale }}
            />
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  text: { marginBottom: 6 },
  band: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedBand: { alignItems: 'flex-start', gap: spacing.xs, marginBottom: spacing.xl },
  name: { flexShrink: 1 },
});
