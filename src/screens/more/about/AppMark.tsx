import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { darkColors, lightColors } from '../../../theme/colors';

/** The app icon, as in assets/app-icon.svg. */
export function AppMark() {
  return (
    <View aria-hidden>
      <Svg width={72} height={72} viewBox="18 19 72 72" fill="none">
        <Rect x={18} y={19} width={72} height={72} rx={17} fill={lightColors.primary} />
        <Path
          d="M43,65 V41 a7,7 0 0 1 7,-7 h7 a12.5,12.5 0 0 1 0,25 h-2.5"
          stroke={lightColors.onPrimary}
          strokeWidth={8}
          strokeLinecap="round"
        />
        <Circle cx={43} cy={72.5} r={6} stroke={darkColors.primary} strokeWidth={5} />
      </Svg>
    </View>
  );
}
