import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { AirForecast } from '../../api/generated';
import { Icon, Text } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { radius, spacing } from '../../theme';
import { forecastCardColors } from '../../theme/aqiColors';
import { AqiBadge } from './AqiBadge';
import { MAX_SCALE_AQI } from './aqiScale';
import { AqiScaleBar } from './AqiScaleBar';
import { formatMainPollutant, formatSpokenForecast } from './forecastText';

const MIN_DETAILS_WIDTH = 120;

function GradientBackground() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="forecast" x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={forecastCardColors.gradientStart} />
            <Stop offset={1} stopColor={forecastCardColors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill="url(#forecast)" />
      </Svg>
    </View>
  );
}

function ActionDayFlag() {
  const { t } = useTranslation();
  return (
    <View style={styles.flag}>
      <Icon name="flag" size={13} customColor={forecastCardColors.gradientStart} />
      <Text variant="badge" style={styles.flagText}>
        {t('air.actionDay')}
      </Text>
    </View>
  );
}

export function ForecastCard({ forecast }: { forecast: AirForecast }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { formatDate, formatRelativeDate, getDayOffset } = useFormatter();
  const { aqi, category, forecastDate } = forecast;
  const dayName =
    getDayOffset(forecastDate) < 0 ? t('air.latest') : formatRelativeDate(forecastDate);
  const spokenDate = `${dayName}, ${formatDate(forecastDate, 'long')}`;

  return (
    <View
      accessible
      role="group"
      accessibilityLabel={formatSpokenForecast(forecast, spokenDate)}
      style={styles.card}
    >
      <GradientBackground />
      <View style={styles.header}>
        <Text variant="label" weight="bold" style={styles.text}>
          {dayName} · {formatDate(forecastDate, 'weekday')}
        </Text>
        {forecast.actionDay && <ActionDayFlag />}
      </View>
      <View style={styles.summary}>
        {aqi !== null && (
          <Text weight="extraBold" maxFontSizeMultiplier={1.2} style={[styles.text, styles.aqi]}>
            {aqi}
          </Text>
        )}
        <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
          <AqiBadge category={category} label={t(`air.categories.${category}.short`)} />
          <Text variant={aqi === null ? 'sheetTitle' : 'body'} weight="bold" style={styles.text}>
            {aqi !== null && aqi > MAX_SCALE_AQI
              ? t('air.beyondScale')
              : t(`air.headlines.${category}`)}
          </Text>
          <Text variant="caption" style={styles.text}>
            {formatMainPollutant(forecast.pollutant)}
            {aqi === null && ` · ${t('air.noAqi')}`}
          </Text>
        </View>
      </View>
      <AqiScaleBar forecast={forecast} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: 18,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: forecastCardColors.gradientStart,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  flag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: forecastCardColors.text,
  },
  flagText: { color: forecastCardColors.gradientStart },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  aqi: { fontSize: 68, lineHeight: 78, letterSpacing: -1.5 },
  details: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 3 },
  text: { maxWidth: '100%', color: forecastCardColors.text },
});
