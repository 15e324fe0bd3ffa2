import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '../../components';
import { spacing } from '../../theme';

interface PostCardSkeletonsProps {
  count: number;
  accessibilityLabel: string;
}

export function PostCardSkeletons({ count, accessibilityLabel }: PostCardSkeletonsProps) {
  return (
    <Skeleton accessibilityLabel={accessibilityLabel} style={styles.stack}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <SkeletonBlock width={72} height={20} />
          <SkeletonBlock width="75%" height={18} />
          <SkeletonBlock height={12} />
          <SkeletonBlock width="55%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function ArticleSkeleton() {
  const { t } = useTranslation();
  return (
    <Skeleton accessibilityLabel={t('news.detail.loading')} style={styles.stack}>
      <SkeletonBlock width={72} height={20} />
      <SkeletonBlock height={28} />
      <SkeletonBlock width="60%" height={28} />
      {Array.from({ length: 7 }, (_, index) => (
        <SkeletonBlock key={index} width={index % 4 === 2 ? '70%' : '100%'} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
