import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components';

export function TripScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('trip.title')} />
    </Screen>
  );
}
