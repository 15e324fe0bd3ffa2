import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../Text';

interface SheetHeaderProps {
  title: string;
  caption?: string;
}

export function SheetHeader({ title, caption }: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="sheetTitle">
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: 2,
    paddingBottom: spacing.sm,
  },
});
