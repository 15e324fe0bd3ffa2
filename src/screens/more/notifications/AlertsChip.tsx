import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components';

/** Links a tab's header to the notification settings. */
export function AlertsChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Chip
      icon="bell-outline"
      label={t('notifications.shortcut')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
