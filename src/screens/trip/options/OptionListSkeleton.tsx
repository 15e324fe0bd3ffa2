import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, SheetHeader, Skeleton, SkeletonBlock } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme';

const SLOW_SEARCH_MS = 5000;
const CARD_KEYS = [0, 1, 2];

export function OptionListSkeleton() {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  const caption = isSlow ? t('trip.loading.slow') : undefined;
  useAnnouncement(caption);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_SEARCH_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View>
      <SheetHeader title={t('trip.loading.title')} caption={caption} />
      <Skeleton accessibilityLabel={t('trip.loading.title')} style={styles.list}>
        {CARD_KEYS.map((key) => (
          <Card key={key} style={styles.card}>
            <View style={styles.heading}>
              <SkeletonBlock width="42%" height={18} />
              <SkeletonBlock width="16%" height={18} />
            </View>
            <SkeletonBlock width="62%" height={22} />
            <SkeletonBlock width="80%" height={12} />
          </Card>
        ))}
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: spacing.gutter },
  card: { gap: 10 },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
});
