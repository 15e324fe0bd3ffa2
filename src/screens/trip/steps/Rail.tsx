import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createThemedStyles, fixedColors, radius, typography, useTheme } from '../../../theme';
import { getStepColor } from '../stepColor';
import type { TimelineRow } from './timeline';

const NODE_SIZE = 16;
const LINE_WIDTH = 6;
const DOT_SIZE = 5;

/** The node of `row` and the line to the next row: solid in a vehicle, dotted on foot. */
export function Rail({ row }: { row: TimelineRow }) {
  const styles = useStyles();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const isOnFoot = row.kind === 'transfer' || ['walk', 'park'].includes(row.step.mode);
  const color = isOnFoot ? theme.colors.borderStrong : getStepColor(row.step, theme);
  // Centers the node on the first line of the title. The line extends as far into the next row.
  const offset = (typography.body.lineHeight * fontScale - NODE_SIZE) / 2;

  return (
    <View aria-hidden style={[styles.rail, { top: offset }]}>
      <View
        style={[
          styles.node,
          { borderColor: row.kind === 'arrival' ? fixedColors.destination : color },
        ]}
      />
      {row.kind !== 'arrival' && (
        <View style={[styles.line, !isOnFoot && { backgroundColor: color }]}>
          {isOnFoot && (
            <Svg width={LINE_WIDTH} height="100%" style={styles.dots}>
              <Line
                x1="50%"
                x2="50%"
                y1={DOT_SIZE + 2}
                y2="100%"
                stroke={color}
                strokeWidth={DOT_SIZE}
                strokeLinecap="round"
                strokeDasharray={[0.1, DOT_SIZE * 2]}
              />
            </Svg>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { width: NODE_SIZE, alignItems: 'center' },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    backgroundColor: colors.sheet,
  },
  line: { flex: 1, width: LINE_WIDTH, marginVertical: -1 },
  dots: { position: 'absolute' },
}));
