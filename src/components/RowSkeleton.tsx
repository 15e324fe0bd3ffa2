import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '../theme';
import { Skeleton, SkeletonBlock } from './Skeleton';

const TITLE_WIDTHS = ['55%', '40%', '65%'] as const;

interface RowSkeletonProps {
  accessibilityLabel: string;
  rowCount: number;
  style?: StyleProp<ViewStyle>;
}

/** The loading state of rows that have an icon tile, a title and a subtitle. */
export function RowSkeleton({ accessibilityLabel, rowCount, style }: RowSkeletonProps) {
  return (
    <Skeleton accessibilityLabel={accessibilityLabel} style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={44} height={44} borderRadius={radius.control} />
          <View style={styles.labels}>
            <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <SkeletonBlock width="80%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  labels: { flex: 1, gap: spacing.sm },
});
