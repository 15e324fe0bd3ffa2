import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, SectionLabel, Text } from '../../../components';
import { spacing } from '../../../theme';

const topics = [
  { name: 'account', icon: 'shield-check-outline' },
  { name: 'location', icon: 'map-marker-outline' },
  { name: 'device', icon: 'cellphone' },
  { name: 'feedback', icon: 'message-text-outline' },
] as const;

export function PrivacyNote() {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('about.privacy.title')}</SectionLabel>
      <Card style={styles.card}>
        {topics.map(({ name, icon }) => (
          <View key={name} style={styles.topic}>
            <Icon name={icon} color="accent" />
            <View accessible style={styles.labels}>
              <Text weight="bold">{t(`about.privacy.${name}.title`)}</Text>
              <Text variant="label" weight="medium" color="textMuted">
                {t(`about.privacy.${name}.text`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginVertical: spacing.sm },
  topic: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
