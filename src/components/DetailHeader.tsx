import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { BackButton } from './BackButton';
import { Text } from './Text';

interface DetailHeaderProps {
  title: string;
  /** Usually one `IconButton`. */
  trailing?: ReactNode;
}

export function DetailHeader({ title, trailing }: DetailHeaderProps) {
  return (
    <View style={styles.header}>
      <BackButton />
      <Text role="heading" variant="header" isCentered style={styles.title}>
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: 6,
  },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
});
