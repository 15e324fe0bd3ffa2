import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components';

export function AirScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('air.title')} />
    </Screen>
  );
}
