import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getModeIcon, Icon, Text, Touchable } from '../../../components';
import { useCachedLot } from '../../../hooks/useCachedLot';
import { useFormatter } from '../../../hooks/useFormatter';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { writtenNotation } from '../formatting';
import { Rail } from './Rail';
import { RideDetails } from './RideDetails';
import { StepLink } from './StepLink';
import { describeActivity, describeRow } from './stepText';
import { StopList } from './StopList';
import type { TimelineRow } from './timeline';

const TIME_COLUMN_WIDTH = 42;

interface StepRowProps {
  row: TimelineRow;
  isFocused: boolean;
  onPress: () => void;
}

export function StepRow({ row, isFocused, onPress }: StepRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const openLink = useOpenLink();
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();
  const { step } = row;
  const lot = useCachedLot(step.from.lotId);
  const time = formatter.formatInstant(row.at, 'h:mm');

  return (
    <View style={styles.row}>
      {isFocused && <View style={styles.highlight} />}
      {!hasLargeText && (
        <Text
          aria-hidden
          weight="semiBold"
          isTabular
          style={[styles.time, { width: TIME_COLUMN_WIDTH * fontScale }]}
        >
          {time}
        </Text>
      )}
      <Rail row={row} />
      <View style={styles.content}>
        <Touchable
          accessibilityLabel={describeRow(row, lot, formatter)}
          accessibilityHint={t('trip.steps.showOnMap')}
          hitSlop={{ top: spacing.sm, bottom: spacing.lg }}
          onPress={onPress}
          style={styles.summary}
        >
          <Text weight="bold">
            {hasLargeText ? writtenNotation.join([time, row.title]) : row.title}
          </Text>
          {row.kind === 'ride' && <RideDetails step={step} transit={row.transit} />}
          {'waitMinutes' in row && (
            <View style={styles.activity}>
              {row.kind === 'street' && (
                <Icon name={getModeIcon(step.mode)} size={15} color="textMuted" />
              )}
              <Text variant="caption" color="textMuted" style={styles.activityText}>
                {describeActivity(row, lot, writtenNotation)}
              </Text>
            </View>
          )}
        </Touchable>
        {row.kind === 'ride' && <StopList step={step} transit={row.transit} />}
        {row.kind === 'street' && step.mode === 'drive' && (
          <StepLink
            label={t('trip.steps.openDrive')}
            icon="open-in-new"
            onPress={() =>
              openLink((links) =>
                links.openDrivingDirections({ lat: step.to.lat, lng: step.to.lng }),
              )
            }
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 10 },
  highlight: {
    position: 'absolute',
    top: -6,
    right: -spacing.sm,
    bottom: 6,
    left: -spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  time: { textAlign: 'right' },
  content: { flex: 1, gap: 6, paddingBottom: spacing.md },
  summary: { gap: 2 },
  activity: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  activityText: { flex: 1 },
}));
