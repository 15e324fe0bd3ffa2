import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type ThemePreference, themePreferenceChanged } from '../../store/settings';
import { type ColorScheme, createThemedStyles, radius, spacing } from '../../theme';
import { themes } from '../../theme/theme';

const options: { preference: ThemePreference; schemes: ColorScheme[] }[] = [
  { preference: 'system', schemes: ['light', 'dark'] },
  { preference: 'light', schemes: ['light'] },
  { preference: 'dark', schemes: ['dark'] },
];

/** A miniature screen in the colors of `scheme`, whatever the current theme. */
function SchemePreview({ scheme }: { scheme: ColorScheme }) {
  const { colors } = themes[scheme];
  return (
    <View style={[previewStyles.screen, { backgroundColor: colors.background }]}>
      <View style={[previewStyles.title, { backgroundColor: colors.text }]} />
      <View style={[previewStyles.line, { backgroundColor: colors.border }]} />
      <View style={[previewStyles.line, { backgroundColor: colors.border }]} />
      <View style={[previewStyles.button, { backgroundColor: colors.primary }]} />
    </View>
  );
}

export function ThemePicker() {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const hasLargeText = useHasLargeText();
  const selectedPreference = useAppSelector((state) => state.settings.themePreference);

  function selectPreference(preference: ThemePreference) {
    haptics.playSelection();
    dispatch(themePreferenceChanged(preference));
  }

  return (
    <View
      role="radiogroup"
      accessibilityLabel={t('more.theme.label')}
      style={[styles.group, !hasLargeText && styles.columns]}
    >
      {options.map(({ preference, schemes }) => {
        const isSelected = preference === selectedPreference;
        const label = t(`more.theme.${preference}`);
        return (
          <Touchable
            key={preference}
            role="radio"
            accessibilityLabel={label}
            aria-checked={isSelected}
            onPress={() => selectPreference(preference)}
            style={hasLargeText ? styles.rowOption : styles.columnOption}
          >
            <View style={[styles.preview, isSelected && styles.selectedPreview]}>
              {schemes.map((scheme) => (
                <SchemePreview key={scheme} scheme={scheme} />
              ))}
            </View>
            <View style={styles.label}>
              {isSelected && <Icon name="check-circle" size={16} color="accent" />}
              <Text variant="label" color={isSelected ? 'accent' : 'text'}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const previewStyles = StyleSheet.create({
  screen: { flex: 1, gap: 6, padding: 10 },
  title: { width: '50%', height: 7, borderRadius: radius.pill },
  line: { height: 5, borderRadius: radius.pill },
  button: { height: 13, marginTop: 2, borderRadius: 5 },
});

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.md, marginVertical: spacing.sm },
  columns: { flexDirection: 'row' },
  columnOption: { flex: 1, gap: spacing.sm },
  rowOption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  preview: {
    minWidth: 88,
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  selectedPreview: { borderColor: colors.accent },
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
