import { useTranslation } from 'react-i18next';

import { ListRow, SectionLabel } from '../../../components';
import { useCachedResource } from '../../../hooks/useCachedResource';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useProgram } from '../../../hooks/useProgram';
import { airResource } from '../../../store/cache/resources';

const OPEN_STREET_MAP_LICENSE_URL = 'https://www.openstreetmap.org/copyright';
const AIR_NOW_URL = 'https://www.airnow.gov';

export function DataCredits() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const transitAgencies = useProgram()?.transitAgencies ?? [];
  const latestForecast = useCachedResource(airResource).data?.at(0);
  const agency = latestForecast?.agency ?? t('about.credits.air.defaultAgency');

  return (
    <>
      <SectionLabel>{t('about.credits.title')}</SectionLabel>
      {transitAgencies.length > 0 && (
        <ListRow title={t('about.credits.schedules.title')} subtitle={transitAgencies.join(', ')} />
      )}
      <ListRow
        role="link"
        title={t('about.credits.air.title')}
        subtitle={t('about.credits.air.source', { agency })}
        onPress={() => openLink((links) => links.openUrl(AIR_NOW_URL))}
      />
      <ListRow
        role="link"
        title={t('about.credits.streets.title')}
        subtitle={t('about.credits.streets.source')}
        onPress={() => openLink((links) => links.openUrl(OPEN_STREET_MAP_LICENSE_URL))}
      />
      <ListRow
        title={t('about.credits.map.title')}
        subtitle={t('about.credits.map.source')}
        hasDivider={false}
      />
    </>
  );
}
