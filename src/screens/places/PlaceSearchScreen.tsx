import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { BackButton, IconButton, Screen, TextField } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { PlaceResults } from './PlaceResults';
import { PlaceShortcuts } from './PlaceShortcuts';
import { SearchStart } from './SearchStart';
import { useChoosePlace } from './useChoosePlace';

const SEARCH_DELAY_MS = 200;
/** The server's limit. */
const MAX_QUERY_LENGTH = 200;

export function PlaceSearchScreen({ navigation, route }: RootScreenProps<'PlaceSearch'>) {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const choosePlace = useChoosePlace(purpose);
  const openMapPicker = useCallback(
    () => navigation.navigate('MapPicker', { purpose }),
    [navigation, purpose],
  );

  const clearButton = (
    <IconButton
      icon="close-circle"
      iconSize={20}
      color="textMuted"
      accessibilityLabel={t('places.clear')}
      onPress={() => setText('')}
    />
  );

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.header}>
          <BackButton />
          <View style={styles.fill}>
            <TextField
              label={t('places.fieldLabel')}
              isLabelHidden
              placeholder={t(`places.placeholder.${purpose}`)}
              value={text}
              onChangeText={setText}
              trailing={text !== '' && clearButton}
              maxLength={MAX_QUERY_LENGTH}
              autoFocus
              autoCorrect={false}
              returnKeyType="search"
            />
          </View>
        </View>
        <PlaceShortcuts purpose={purpose} onChoose={choosePlace} onChooseOnMap={openMapPicker} />
        {text && query ? (
          <PlaceResults query={query} onChoose={choosePlace} onChooseOnMap={openMapPicker} />
        ) : (
          <SearchStart purpose={purpose} onChoose={choosePlace} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.gutter,
  },
});
