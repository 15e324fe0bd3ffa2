import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '../../../components';
import { radius, spacing } from '../../../theme';

export function OpeningSkeletons() {
  const { t } = useTranslation();
  return (
    <Skeleton accessibilityLabel={t('vanpools.loading')} style={styles.stack}>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <SkeletonBlock width="50%" height={18} />
          <SkeletonBlock width="38%" height={18} />
          <SkeletonBlock height={38} borderRadius={radius.control} />
          <SkeletonBlock width="80%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
