import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FadeInView, Icon, Text } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { createThemedStyles, radius, spacing } from '../../../theme';

export function PermissionHint() {
  const styles = useStyles();
  const { t } = useTranslation();
  const openLink = useOpenLink();
  useAnnouncement(t('notifications.blocked.title'));

  return (
    <FadeInView style={styles.hint}>
      <View style={styles.explanation}>
        <Icon name="bell-off-outline" size={22} color="warning" />
        <View accessible style={styles.labels}>
          <Text variant="rowTitle" color="warning">
            {t('notifications.blocked.title')}
          </Text>
          <Text variant="label" weight="medium" color="warning">
            {t('notifications.blocked.message')}
          </Text>
        </View>
      </View>
      <Button
        label={t('common.openSettings')}
        onPress={() => openLink((links) => links.openSettings())}
      />
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
  explanation: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
}));
