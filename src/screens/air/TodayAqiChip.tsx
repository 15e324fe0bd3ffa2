import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components';
import { useCachedResource } from '../../hooks/useCachedResource';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useToday } from '../../hooks/useToday';
import { airResource } from '../../store/cache/resources';
import { createThemedStyles, radius } from '../../theme';
import { aqiColors } from '../../theme/aqiColors';
import { formatSpokenLevel } from './forecastText';

/** Opens the Air tab. With large text it is left out, so that the search field stays readable. */
export function TodayAqiChip() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const today = useToday();
  const { data: forecasts } = useCachedResource(airResource);
  const forecast = forecasts?.find(({ forecastDate }) => forecastDate === today);

  if (!forecast || hasLargeText) {
    return null;
  }
  const { aqi, category } = forecast;
  return (
    <Chip
      label={aqi === null ? t(`air.categories.${category}.short`) : t('air.aqi', { aqi })}
      accessibilityLabel={t('air.todayChip', { forecast: formatSpokenLevel(forecast) })}
      leading={<View style={[styles.dot, { backgroundColor: aqiColors[category].background }]} />}
      onPress={() => navigation.navigate('Tabs', { screen: 'Air' })}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The outline keeps EPA's yellow visible on white, and its maroon on navy.
  dot: {
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
