import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { VanpoolOpening } from '../../../api/generated';
import { Card, InfoStrip, Tag, Text } from '../../../components';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';
import { ContactNote } from './ContactNote';

/** One end of the route. Its half of the line grows with `name`, so long names stay connected. */
function Area({ name, isOrigin }: { name: string; isOrigin: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.area}>
      <View style={styles.rail}>
        <View style={[styles.segment, !isOrigin && styles.line]} />
        <View style={styles.stop} />
        <View style={[styles.segment, isOrigin && styles.line]} />
      </View>
      <Text variant="rowTitle" style={styles.areaName}>
        {name}
      </Text>
    </View>
  );
}

export function OpeningCard({ opening }: { opening: VanpoolOpening }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale <= sizes.narrowScreen;
  const { originArea: origin, destinationArea: destination, schedule } = opening;
  const seats = t('vanpools.seats', { count: opening.seatsOpen });

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        accessibilityLabel={t('vanpools.spokenOpening', { origin, destination, seats, schedule })}
        style={styles.summary}
      >
        <View style={isNarrow ? styles.stackedHeader : styles.header}>
          <View style={styles.route}>
            <Area name={origin} isOrigin />
            <Area name={destination} isOrigin={false} />
          </View>
          <View style={styles.seats}>
            <Tag tone="success" label={seats} />
          </View>
        </View>
        <InfoStrip icon="clock-outline" text={schedule} />
      </View>
      <ContactNote note={opening.contactNote} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, marginBottom: spacing.md, paddingTop: 10 },
  summary: { gap: 6 },
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  stackedHeader: { flexDirection: 'column-reverse' },
  route: { flexShrink: 1 },
  seats: { alignSelf: 'flex-start', marginTop: 6 },
  area: { flexDirection: 'row', gap: 10 },
  areaName: { flexShrink: 1, paddingVertical: 5 },
  rail: { width: 20, alignItems: 'center' },
  segment: { flex: 1, width: 5, marginVertical: -1 },
  line: { backgroundColor: colors.accent },
  stop: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.accent,
  },
}));
