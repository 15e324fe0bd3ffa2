import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { turnOffAlerts, turnOnAlerts } from '../../../alerts/preferences';
import {
  DetailHeader,
  DetailScrollView,
  type IconName,
  Screen,
  SectionLabel,
} from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useLifecycle';
import { useServices } from '../../../services/ServicesContext';
import { ALERT_SWITCHES, type AlertSwitch, selectHasEnabledSwitch } from '../../../store/alerts';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { Footnote } from '../Footnote';
import { PermissionHint } from './PermissionHint';
import { SwitchRow } from './SwitchRow';

const switchIcons: Record<AlertSwitch, IconName> = {
  vanpool: 'van-passenger',
  airQuality: 'weather-windy',
  news: 'newspaper-variant-outline',
};

export function NotificationsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { platform } = useServices().configuration;
  const isOnline = useIsOnline();
  const hasEnabledSwitch = useAppSelector(selectHasEnabledSwitch);
  const { preferences, isSynced, hasSyncFailed, isBlocked } = useAppSelector(
    (state) => state.alerts,
  );
  const isSyncDeferred = !isSynced && (hasSyncFailed || !isOnline);
  useAnnouncement(isSyncDeferred ? t('notifications.pendingSync') : undefined);

  return (
    <Screen>
      <DetailHeader title={t('notifications.title')} />
      <DetailScrollView>
        <SectionLabel>{t('notifications.section')}</SectionLabel>
        {ALERT_SWITCHES.map((name) => (
          <SwitchRow
            key={name}
            icon={switchIcons[name]}
            title={t(`notifications.switches.${name}.title`)}
            description={t(`notifications.switches.${name}.description`)}
            isOn={preferences[name]}
            onChange={(isOn) => dispatch(isOn ? turnOnAlerts(name) : turnOffAlerts(name))}
          />
        ))}
        <View style={styles.notes}>
          {isBlocked && <PermissionHint />}
          {isSyncDeferred && (
            <Footnote icon="cloud-sync-outline" text={t('notifications.pendingSync')} />
          )}
          {hasEnabledSwitch && (
            <Footnote icon="clock-outline" text={t(`notifications.timing.${platform}`)} />
          )}
        </View>
      </DetailScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.md, marginTop: spacing.lg },
});
