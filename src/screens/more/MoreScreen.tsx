import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components';

export function MoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('more.title')} />
    </Screen>
  );
}
