import { useNavigation } from '@react-navigation/native';
import { startOfMinute } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { EmptyState } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { DEPART_NOW } from '../../../store/trip/query';
import type { TripOutcome } from '../../../store/trip/searchTrips';
import { accessChanged, viaRemoved } from '../../../store/trip/slice';
import { planTrip } from '../../../store/trip/thunks';
import { spacing } from '../../../theme';
import { describeEmptyPlan, describeFailure, type Recovery } from './describeProblem';

/** On a shorter screen, the illustration would push the buttons out of the sheet. */
const MIN_ILLUSTRATED_SCREEN_HEIGHT = 720;

interface ProblemStateProps {
  /** A failure, or a plan without options. */
  outcome: TripOutcome;
  onChangeTime: () => void;
}

export function ProblemState({ outcome, onChangeTime }: ProblemStateProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const openLink = useOpenLink();
  const hasRoomForIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_SCREEN_HEIGHT;
  const query = useAppSelector((state) => state.trip.query);

  const searchStart = () => navigation.navigate('PlaceSearch', { purpose: 'tripStart' });
  const searchEnd = () => navigation.navigate('PlaceSearch', { purpose: 'tripEnd' });

  function planNextDeparture() {
    if (outcome.status === 'loaded' && outcome.plan.nextDepartAt) {
      const timeMs = startOfMinute(outcome.plan.nextDepartAt).getTime();
      dispatch(planTrip({ time: { mode: 'depart', timeMs } }));
    }
  }

  const handlers: Record<Recovery, () => void> = {
    retry: () => dispatch(planTrip()),
    chooseStart: searchStart,
    chooseEnd: searchEnd,
    changeStart: searchStart,
    changeEnd: searchEnd,
    changeTime: onChangeTime,
    departNow: () => dispatch(planTrip({ time: DEPART_NOW })),
    showNext: planNextDeparture,
    showTomorrow: planNextDeparture,
    showParkAndRide: () => dispatch(accessChanged('drive')),
    showTransit: () => dispatch(accessChanged('walk')),
    removeVia: () => dispatch(viaRemoved()),
    openSettings: () => openLink((links) => links.openSettings()),
  };

  const { recoveries, illustration, ...content } =
    outcome.status === 'failed'
      ? describeFailure(outcome.failure, query)
      : describeEmptyPlan(outcome, query, formatter);
  const [action, secondaryAction] = recoveries.map((recovery) => ({
    label: t(`trip.recovery.${recovery}`),
    onPress: handlers[recovery],
  }));

  return (
    <EmptyState
      {...content}
      illustration={hasRoomForIllustration ? illustration : undefined}
      action={action}
      secondaryAction={secondaryAction}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({
  state: { paddingTop: spacing.xs, paddingBottom: 0 },
});
