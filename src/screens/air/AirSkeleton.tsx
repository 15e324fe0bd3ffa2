import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components';
import { AIR_FORECAST_COUNT } from '../../store/cache/resources';
import { radius, spacing } from '../../theme';

export function AirSkeleton() {
  const { t } = useTranslation();
  return (
    <Skeleton accessibilityLabel={t('air.loading')} style={styles.skeleton}>
      <SkeletonBlock height={164} borderRadius={20} />
      <SkeletonBlock height={104} borderRadius={radius.card} />
      {Array.from({ length: AIR_FORECAST_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width="60%" />
          <SkeletonBlock width={46} height={26} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
