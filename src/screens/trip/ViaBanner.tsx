import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getModeIcon, Icon, IconButton, Text } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getVehicle, type TripQuery } from '../../store/trip/query';
import { viaRemoved } from '../../store/trip/slice';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatWhen } from './formatting';

function LastReturn({ lastReturnAt }: { lastReturnAt: string | null }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();

  if (lastReturnAt === null) {
    return (
      <Text variant="caption" weight="semiBold" color="warning">
        {t('trip.via.noReturn')}
      </Text>
    );
  }
  const hasLeft = Date.parse(lastReturnAt) < nowMs;
  return (
    <Text variant="caption" weight="semiBold" color={hasLeft ? 'warning' : 'accent'}>
      {t(hasLeft ? 'trip.via.missedReturn' : 'trip.via.lastReturn', {
        when: formatWhen(lastReturnAt, formatter),
      })}
    </Text>
  );
}

/** Names the lot that every option must use, with a button that lifts the restriction. */
export function ViaBanner({ via }: { via: NonNullable<TripQuery['via']> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { query, search } = useAppSelector((state) => state.trip);
  const lastReturnAt = search.status === 'loaded' ? search.plan.lastReturnAt : undefined;
  const vehicle = getVehicle(query.access);
  const isReturn = via.role === 'return';

  return (
    <View style={styles.banner}>
      <Icon name={getModeIcon(isReturn ? vehicle : 'park')} color="accent" />
      <View accessible style={styles.labels}>
        <Text variant="label" weight="bold">
          {t(isReturn ? `trip.via.return.${vehicle}` : 'trip.via.park', { lot: via.lotName })}
        </Text>
        {lastReturnAt !== undefined && <LastReturn lastReturnAt={lastReturnAt} />}
      </View>
      <IconButton
        icon="close"
        iconSize={20}
        color="textMuted"
        accessibilityLabel={t(isReturn ? 'trip.via.cancelReturn' : 'trip.via.anyLot')}
        onPress={() => dispatch(viaRemoved())}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  labels: { flex: 1, paddingLeft: 10, paddingVertical: spacing.sm },
}));
