import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AirForecast } from '../../api/generated';
import { Card, IconTile, Text } from '../../components';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme';
import { getGuidance } from './forecastText';

export function GuidanceCard({ forecast }: { forecast: AirForecast }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <Card style={styles.card}>
      {!hasLargeText && <IconTile icon="lungs" />}
      <View accessible style={styles.labels}>
        <Text variant="rowTitle">{t('air.guidance.title')}</Text>
        <Text variant="label" weight="medium" color="textMuted">
          {getGuidance(forecast)}
        </Text>
        {forecast.actionDay && (
          <Text variant="label" style={styles.actionDay}>
            {t('air.guidance.actionDay')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  labels: { flex: 1, gap: 2 },
  actionDay: { marginTop: spacing.xs },
});
