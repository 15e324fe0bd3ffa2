import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ListRow, Screen, SectionLabel, TabHeader, Text } from '../../components';
import type { TabScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { selectEnabledSwitchCount } from '../../store/alerts';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { ThemePicker } from './ThemePicker';
import { useOpenings } from './vanpools/useOpenings';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const { t } = useTranslation();
  const { appVersion } = useServices().configuration;
  const openingCount = useOpenings().data?.length ?? 0;
  const alertCount = useAppSelector(selectEnabledSwitchCount);
  const unsentCount = useAppSelector(
    (state) => state.feedback.items.filter(({ status }) => status !== 'sent').length,
  );

  return (
    <Screen>
      <TabHeader title={t('more.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.firstSection}>
          <SectionLabel>{t('more.sections.commute')}</SectionLabel>
        </View>
        <ListRow
          icon="van-passenger"
          title={t('vanpools.title')}
          subtitle={t('more.vanpools', { count: openingCount })}
          onPress={() => navigation.navigate('Vanpools')}
        />
        <ListRow
          icon="bell-outline"
          title={t('notifications.title')}
          subtitle={t('more.notifications', { count: alertCount })}
          onPress={() => navigation.navigate('Notifications')}
          hasDivider={false}
        />

        <SectionLabel>{t('more.sections.appearance')}</SectionLabel>
        <ThemePicker />

        <SectionLabel>{t('more.sections.help')}</SectionLabel>
        <ListRow
          icon="message-text-outline"
          title={t('feedback.title')}
          subtitle={t('more.feedback', { count: unsentCount })}
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('more.about')}
          onPress={() => navigation.navigate('About')}
          hasDivider={false}
        />

        <Text variant="caption" color="textMuted" isCentered style={styles.version}>
          {t('more.version', { version: appVersion })}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  firstSection: { marginTop: -spacing.md },
  version: { marginTop: spacing.lg },
});
