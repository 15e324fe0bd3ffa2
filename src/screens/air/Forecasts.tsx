import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AirForecast } from '../../api/generated';
import { FadeInView, InfoStrip, ListRow, Notice, SectionLabel } from '../../components';
import { spacing } from '../../theme';
import { AqiExplanation } from './AqiExplanation';
import { ForecastCard } from './ForecastCard';
import { ForecastRow } from './ForecastRow';
import { GuidanceCard } from './GuidanceCard';
import type { Outlook } from './outlook';

interface ForecastsProps {
  outlook: Outlook;
  history: AirForecast[];
}

export function Forecasts({ outlook: { forecast, tomorrowStatus }, history }: ForecastsProps) {
  const { t } = useTranslation();
  const { agency, region } = forecast;

  return (
    <FadeInView>
      <View style={styles.outlook}>
        {tomorrowStatus === 'overdue' && (
          <Notice icon="clock-alert-outline" message={t('air.notPosted')} />
        )}
        <ForecastCard forecast={forecast} />
        <GuidanceCard forecast={forecast} />
        {tomorrowStatus === 'expected' && (
          <InfoStrip icon="clock-outline" iconColor="accent" text={t('air.dueToday')} />
        )}
      </View>

      <SectionLabel>{t('air.history', { count: history.length })}</SectionLabel>
      {history.map((listedForecast) => (
        <ForecastRow key={listedForecast.id} forecast={listedForecast} />
      ))}

      <SectionLabel>{t('air.source.title')}</SectionLabel>
      <View style={styles.source}>
        <ListRow
          icon="bank-outline"
          title={agency}
          subtitle={t('air.source.credit', { region })}
          hasDivider={false}
        />
      </View>
      <AqiExplanation />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  outlook: { gap: spacing.md },
  source: { marginTop: -spacing.xs, marginBottom: spacing.sm },
});
