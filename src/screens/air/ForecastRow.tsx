import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AirForecast } from '../../api/generated';
import { Icon, Text } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createThemedStyles, spacing } from '../../theme';
import { AqiBadge } from './AqiBadge';
import { formatSpokenForecast, getPollutantName } from './forecastText';

export function ForecastRow({ forecast }: { forecast: AirForecast }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const hasLargeText = useHasLargeText();
  const { aqi, category, forecastDate } = forecast;

  return (
    <View
      accessible
      role="group"
      accessibilityLabel={formatSpokenForecast(forecast, formatRelativeDate(forecastDate, 'long'))}
      style={styles.row}
    >
      <View style={[styles.labels, !hasLargeText && styles.columns]}>
        <Text weight="semiBold" style={!hasLargeText && styles.date}>
          {formatRelativeDate(forecastDate, 'weekday')}
        </Text>
        <Text weight="semiBold" style={styles.category}>
          {t(`air.categories.${category}.short`)}
          <Text variant="caption" color="textMuted">
            {` · ${getPollutantName(forecast.pollutant)}`}
          </Text>
        </Text>
      </View>
      {forecast.actionDay && <Icon name="flag" size={16} color="textMuted" />}
      <AqiBadge category={category} label={aqi === null ? '–' : `${aqi}`} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  labels: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { width: 96 },
  category: { flexShrink: 1 },
}));
