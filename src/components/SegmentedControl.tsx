import { View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { createThemedStyles, radius, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group. Segments wrap onto further lines when their labels do not fit. */
export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectSegment(segment: Segment<Value>) {
    haptics.playSelection();
    onChange(segment.value);
  }

  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onPrimary' : 'textMuted';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            accessibilityLabel={segment.label}
            aria-checked={isSelected}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => selectSegment(segment)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {segment.icon && <Icon name={segment.icon} size={16} color={color} />}
            <Text variant="caption" weight="semiBold" color={color}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    padding: spacing.xs,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.primary },
}));
