import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Lot } from '../../../api/generated';
import { SectionLabel, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme';
import { hasBikeNotesSection } from './AmenityTiles';

export function LotNotes({ lot }: { lot: Lot }) {
  const { t } = useTranslation();
  const { formatDate, getCalendarDate } = useFormatter();

  return (
    <>
      {lot.notes ? (
        <>
          <SectionLabel>{t('lots.detail.notes')}</SectionLabel>
          <Text>{lot.notes}</Text>
        </>
      ) : null}
      {hasBikeNotesSection(lot) && (
        <>
          <SectionLabel>{t('lots.detail.bike.title')}</SectionLabel>
          <Text>{lot.bikeNotes}</Text>
        </>
      )}
      <Text variant="caption" color="textMuted" style={styles.updatedAt}>
        {t('lots.lastUpdated', { time: formatDate(getCalendarDate(lot.updatedAt), 'withYear') })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  updatedAt: { marginTop: spacing.md },
});
