import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { DEVICE_LOCATION, type TripPoint } from '../../../store/trip/query';
import { sizes, spacing } from '../../../theme';

const fields = {
  start: { purpose: 'tripStart', icon: 'record-circle', color: 'accent' },
  end: { purpose: 'tripEnd', icon: 'map-marker', color: 'error' },
} as const;

interface PointFieldProps {
  name: keyof typeof fields;
  point: TripPoint | null;
}

/** Shows the start or the end, and opens the place search for it. */
export function PointField({ name, point }: PointFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { purpose, icon, color } = fields[name];
  const label = point === DEVICE_LOCATION ? t('common.myLocation') : point?.label;
  const value = label ?? t(`trip.form.${name}.placeholder`);

  return (
    <Touchable
      accessibilityLabel={t(`trip.form.${name}.label`, { value })}
      onPress={() => navigation.navigate('PlaceSearch', { purpose })}
      style={styles.field}
    >
      <Icon name={icon} size={18} color={color} />
      <Text
        weight={point ? 'semiBold' : 'medium'}
        color={point ? 'text' : 'textMuted'}
        numberOfLines={hasLargeText ? undefined : 1}
        style={styles.value}
      >
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  value: { flex: 1 },
});
