import { View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import { useTheme } from '../../theme';
import { drawings } from './drawings';

export type IllustrationName = keyof typeof drawings;

export function Illustration({ name }: { name: IllustrationName }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={160} height={108} viewBox="0 0 160 108">
        <Ellipse cx={80} cy={54} rx={80} ry={54} fill={colors.accentTint} />
        {drawings[name](colors)}
      </Svg>
    </View>
  );
}
