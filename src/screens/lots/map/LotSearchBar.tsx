import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Icon, IconButton, Text, Touchable } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { searchedPlaceCleared } from '../../../store/lots';
import { sizes, spacing } from '../../../theme';
import { TodayAqiChip } from '../../air/TodayAqiChip';

export function LotSearchBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const place = useAppSelector((state) => state.lots.searchedPlace?.label);
  const { width, fontScale } = useWindowDimensions();
  const placeholder =
    width / fontScale > sizes.narrowScreen ? t('lots.search') : t('lots.shortSearch');

  return (
    <Card isFloating style={styles.bar}>
      <Touchable
        accessibilityLabel={place ? t('lots.searchedPlace', { place }) : t('lots.search')}
        onPress={() => navigation.navigate('PlaceSearch', { purpose: 'lots' })}
        style={styles.field}
      >
        <Icon name="magnify" size={24} />
        <Text
          variant="input"
          color={place ? 'text' : 'textMuted'}
          weight={place ? 'semiBold' : 'medium'}
          numberOfLines={1}
          style={styles.label}
        >
          {place ?? placeholder}
        </Text>
      </Touchable>
      {place ? (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="textMuted"
          accessibilityLabel={t('lots.clearPlace')}
          onPress={() => dispatch(searchedPlaceCleared())}
        />
      ) : (
        <TodayAqiChip />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 2, paddingRight: 7 },
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.xs,
  },
  label: { flex: 1 },
});
