import { StyleSheet, View } from 'react-native';

import type { AirForecast } from '../../api/generated';
import { radius } from '../../theme';
import { aqiColors, forecastCardColors } from '../../theme/aqiColors';
import { AQI_BANDS, getScalePosition } from './aqiScale';

const MARKER_SIZE = 20;

export function AqiScaleBar({ forecast }: { forecast: AirForecast }) {
  return (
    <View aria-hidden style={styles.scale}>
      {AQI_BANDS.map(({ category }) => (
        <View
          key={category}
          style={[styles.band, { backgroundColor: aqiColors[category].background }]}
        />
      ))}
      <View
        style={[
          styles.marker,
          {
            left: `${getScalePosition(forecast) * 100}%`,
            backgroundColor: aqiColors[forecast.category].background,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  band: {
    flex: 1,
    height: 9,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: forecastCardColors.bandOutline,
  },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: forecastCardColors.text,
  },
});
