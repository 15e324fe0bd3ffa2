import { useTranslation } from 'react-i18next';

import { Icon, Touchable } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, radius, shadows, spacing } from '../../../theme';

interface WheelchairToggleProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function WheelchairToggle({ isOn, onChange }: WheelchairToggleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={t('trip.form.wheelchair')}
      aria-checked={isOn}
      hitSlop={spacing.xs}
      onPress={handlePress}
      style={[styles.toggle, isOn && styles.on]}
    >
      <Icon name="wheelchair-accessibility" size={19} color={isOn ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toggle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
