import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsCategory } from '../../api/generated';
import { type IconName, Tag, Text } from '../../components';
import { spacing } from '../../theme';

const categoryIcons: Record<NewsCategory, IconName> = {
  Program: 'account-group',
  Event: 'calendar',
  Website: 'web',
  General: 'information',
};

export function PostMeta({ category, dateText }: { category: NewsCategory; dateText: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Tag icon={categoryIcons[category]} label={t(`news.categories.${category}`)} />
      <Text variant="caption" color="textMuted">
        {dateText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
