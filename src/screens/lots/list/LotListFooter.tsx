import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lot } from '../../../api/generated';
import { Button, Text } from '../../../components';
import type { CachedResource } from '../../../hooks/useCachedResource';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme';

/** Offers a refresh by button, because pulling the list down moves the sheet. */
export function LotListFooter({ lots }: { lots: CachedResource<Lot[]> }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  if (lots.fetchedAt === undefined) {
    return null;
  }

  return (
    <View style={styles.footer}>
      <Text variant="caption" color={lots.failure ? 'warning' : 'textMuted'} isCentered>
        {lots.failure
          ? t('lots.refreshFailed')
          : t('lots.lastUpdated', { time: formatDayAndTime(lots.fetchedAt) })}
      </Text>
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={t('lots.refreshLots')}
        isLoading={lots.isRefreshing}
        onPress={lots.refresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
