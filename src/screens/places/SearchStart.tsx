import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, Illustration, SectionLabel, Text } from '../../components';
import type { Waypoint } from '../../lib/waypoint';
import { isSavedPlaceName, type PlacePurpose } from '../../store/places';
import { spacing } from '../../theme';
import { SavedPlaceRow } from './SavedPlaceRow';
import { SAVED_PLACE_NAMES } from './savedPlaces';

interface SearchStartProps {
  purpose: PlacePurpose;
  onChoose: (waypoint: Waypoint) => void;
}

/** The content before the rider has typed anything. */
export function SearchStart({ purpose, onChoose }: SearchStartProps) {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {isSavedPlaceName(purpose) ? (
        <SectionLabel>{t(`places.saved.add.${purpose}`)}</SectionLabel>
      ) : (
        <>
          <SectionLabel>{t('places.saved.title')}</SectionLabel>
          {SAVED_PLACE_NAMES.map((name) => (
            <SavedPlaceRow key={name} name={name} onChoose={onChoose} />
          ))}
        </>
      )}
      <View style={styles.privacyNote}>
        <Icon name="lock-outline" size={16} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.privacyText}>
          {t('places.saved.privacy')}
        </Text>
      </View>
      <View style={styles.hint}>
        <Illustration name="search" />
        <Text color="textMuted" isCentered>
          {t('places.hint')}
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  privacyNote: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.md },
  privacyText: { flex: 1 },
  hint: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingVertical: 48,
  },
});
