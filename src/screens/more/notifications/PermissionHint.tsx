import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, FadeInView, IconTile, Text } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { spacing } from '../../../theme';

export function PermissionHint() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const hasLargeText = useHasLargeText();
  useAnnouncement(t('notifications.blocked.title'));

  return (
    <FadeInView>
      <Card style={styles.card}>
        <View style={styles.explanation}>
          {!hasLargeText && <IconTile icon="bell-off-outline" tone="warning" />}
          <View accessible style={styles.labels}>
            <Text variant="rowTitle">{t('notifications.blocked.title')}</Text>
            <Text variant="label" weight="medium" color="textMuted">
              {t('notifications.blocked.message')}
            </Text>
          </View>
        </View>
        <Button
          label={t('common.openSettings')}
          onPress={() => openLink((links) => links.openSettings())}
        />
      </Card>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  explanation: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
