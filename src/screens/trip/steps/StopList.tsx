import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteStep, TransitDetails } from '../../../api/generated';
import { FadeInView, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme';
import { spokenNotation, writtenNotation } from '../formatting';
import { StepLink } from './StepLink';
import { describeRideLength } from './stepText';

/** The length of a ride, which expands into its intermediate stops. */
export function StopList({ step, transit }: { step: RouteStep; transit: TransitDetails }) {
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = describeRideLength(step, transit, writtenNotation);
  const spokenLabel = describeRideLength(step, transit, spokenNotation);

  if (transit.stops.length === 0) {
    return (
      <Text variant="caption" color="textMuted" accessibilityLabel={spokenLabel}>
        {label}
      </Text>
    );
  }
  return (
    <>
      <StepLink
        label={label}
        accessibilityLabel={spokenLabel}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <FadeInView style={styles.stops}>
          {transit.stops.map(({ name, arriveAt }, index) => (
            <View key={index} accessible style={styles.stop}>
              <Text variant="caption" style={styles.name}>
                {name}
              </Text>
              <Text variant="caption" color="textMuted" isTabular>
                {formatter.formatInstant(arriveAt, 'h:mm')}
              </Text>
            </View>
          ))}
        </FadeInView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stops: { gap: spacing.sm, paddingTop: spacing.xs },
  stop: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
});
