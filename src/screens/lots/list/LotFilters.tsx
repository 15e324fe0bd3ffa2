import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components';
import { LARGE_LOT_SPACE_COUNT, type LotFilter } from '../../../lib/lots';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { filterToggled } from '../../../store/lots';

export function LotFilters() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.lots.filters);

  function getToggleProps(filter: LotFilter) {
    return { isSelected: filters.includes(filter), onPress: () => dispatch(filterToggled(filter)) };
  }

  return (
    <ChipRow>
      <Chip icon="lightbulb-on" label={t('lots.filters.lit')} {...getToggleProps('lit')} />
      <Chip icon="bike" label={t('lots.filters.bike')} {...getToggleProps('bike')} />
      <Chip
        icon="car"
        label={t('lots.filters.large', { count: LARGE_LOT_SPACE_COUNT })}
        accessibilityLabel={t('lots.filters.spokenLarge', { count: LARGE_LOT_SPACE_COUNT })}
        {...getToggleProps('large')}
      />
    </ChipRow>
  );
}
