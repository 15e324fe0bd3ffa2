import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components';
import { spacing } from '../../../theme';

interface CollapsibleFormProps extends PropsWithChildren {
  isInitiallyExpanded: boolean;
}

/** Holds the form inside the sheet, where it would otherwise push the results out of view. */
export function CollapsibleForm({ isInitiallyExpanded, children }: CollapsibleFormProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <View style={styles.container}>
      {isExpanded ? (
        children
      ) : (
        <Button
          label={t('trip.form.edit')}
          icon="pencil-outline"
          variant="secondary"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
