import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components';

export function LotsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('lots.title')} />
    </Screen>
  );
}
