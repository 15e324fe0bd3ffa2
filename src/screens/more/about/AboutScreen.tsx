import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailHeader, DetailScrollView, Screen, Text } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { AppMark } from './AppMark';
import { DataCredits } from './DataCredits';
import { PrivacyNote } from './PrivacyNote';
import { ProgramDetails } from './ProgramDetails';

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices().configuration;

  return (
    <Screen>
      <DetailHeader title={t('about.title')} />
      <DetailScrollView>
        <View style={styles.identity}>
          <AppMark />
          <Text variant="title" style={styles.name}>
            {t('about.appName')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('about.version', { version: appVersion })}
          </Text>
        </View>
        <ProgramDetails />
        <PrivacyNote />
        <DataCredits />
      </DetailScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.xl },
  name: { marginTop: spacing.md },
});
