import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { fixedColors, type Theme } from '../../theme';

type Drawing = (colors: Theme['colors']) => ReactElement;

const { amber } = fixedColors;
const roundStroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const CLOUD_PATH = 'M54 78a17 17 0 0 1-2-33.9 24 24 0 0 1 46-5.1 19.5 19.5 0 0 1 6 39z';

function drawWheel(x: number, y: number, colors: Theme['colors']) {
  return <Circle cx={x} cy={y} r={6} fill={colors.card} stroke={colors.primary} strokeWidth={4} />;
}

/** Each drawing is in a 160 by 108 coordinate space. */
export const drawings = {
  nightBus: (colors) => (
    <G>
      <Path d="M124 12a14 14 0 1 0 13 18 11.5 11.5 0 0 1-13-18z" fill={amber} />
      <Rect x={33} y={36} width={82} height={44} rx={10} fill={colors.primary} />
      <Rect x={41} y={44} width={18} height={14} rx={3} fill={colors.illustrationGlass} />
      <Rect x={64} y={44} width={18} height={14} rx={3} fill={colors.illustrationGlass} />
      <Rect x={87} y={44} width={20} height={22} rx={3} fill={colors.illustrationGlass} />
      {drawWheel(53, 81, colors)}
      {drawWheel(95, 81, colors)}
    </G>
  ),
  parking: (colors) => (
    <G>
      <Rect x={45} y={48} width={5} height={42} rx={2.5} fill={colors.primary} />
      <Rect x={30} y={18} width={35} height={35} rx={9} fill={colors.accent} />
      <Path
        d="M43 44V27h6a5.5 5.5 0 0 1 0 11h-6"
        {...roundStroke}
        stroke={colors.onPrimary}
        strokeWidth={4}
      />
      <Path d="M72 66l7-13a7 7 0 0 1 6-4h22a7 7 0 0 1 6 4l7 13z" fill={colors.primary} />
      <Rect x={63} y={63} width={68} height={19} rx={8} fill={colors.primary} />
      <Path d="M80 63l5-9h9v9zM98 54h9l5 9H98z" fill={colors.illustrationGlass} />
      <Circle cx={125} cy={70} r={2.5} fill={amber} />
      {drawWheel(79, 82, colors)}
      {drawWheel(114, 82, colors)}
    </G>
  ),
  van: (colors) => (
    <G>
      <Circle cx={126} cy={26} r={10} fill={amber} />
      <Path
        d="M42 38h54a10 10 0 0 1 8 4l12 15 7 3a8 8 0 0 1 5 7v7a6 6 0 0 1-6 6H38a6 6 0 0 1-6-6V48a10 10 0 0 1 10-10z"
        fill={colors.primary}
      />
      <Rect x={40} y={45} width={19} height={14} rx={3} fill={colors.illustrationGlass} />
      <Rect x={64} y={45} width={19} height={14} rx={3} fill={colors.illustrationGlass} />
      <Path d="M88 45h9l11 14H88z" fill={colors.illustrationGlass} />
      {drawWheel(53, 81, colors)}
      {drawWheel(106, 81, colors)}
    </G>
  ),
  offline: (colors) => (
    <G>
      <Path d={CLOUD_PATH} fill={colors.primary} />
      <Path d="M52 22l58 66" {...roundStroke} stroke={colors.accentTint} strokeWidth={15} />
      <Path d="M52 22l58 66" {...roundStroke} stroke={amber} strokeWidth={6} />
    </G>
  ),
  error: (colors) => (
    <G>
      <Path d="M74 24a6.3 6.3 0 0 1 12 0l18 58H56z" fill={amber} />
      <Path d="M68.7 41h22.6l3.1 10H65.6zM62.5 61h35l3.1 10H59.4z" fill={fixedColors.white} />
      <Rect x={46} y={80} width={68} height={9} rx={4.5} fill={colors.primary} />
    </G>
  ),
  search: (colors) => (
    <G>
      <Circle cx={74} cy={49} r={24} fill={colors.card} stroke={colors.primary} strokeWidth={7} />
      <Path d="M93 68l17 17" {...roundStroke} stroke={colors.primary} strokeWidth={10} />
      <Path d="M74 63c-6-7-10-12-10-17a10 10 0 0 1 20 0c0 5-4 10-10 17z" fill={amber} />
      <Circle cx={74} cy={46} r={3.5} fill={colors.card} />
    </G>
  ),
  route: (colors) => (
    <G>
      <Path
        d="M44 78h26a11 11 0 0 0 0-22h-2a11 11 0 0 1 0-22h12c12 0 8 36 32 36"
        {...roundStroke}
        stroke={colors.primary}
        strokeWidth={5}
        strokeDasharray="0.1 9"
      />
      <Circle cx={42} cy={78} r={8} fill={colors.card} stroke={colors.accent} strokeWidth={5} />
      <Path d="M114 66c-9-11-16-19-16-27a16 16 0 0 1 32 0c0 8-7 16-16 27z" fill={amber} />
      <Circle cx={114} cy={39} r={6} fill={colors.card} />
    </G>
  ),
  news: (colors) => (
    <G>
      <Rect x={45} y={24} width={70} height={62} rx={10} fill={colors.primary} />
      <Rect x={54} y={34} width={22} height={22} rx={4} fill={amber} />
      <Path
        d="M85 39h19M85 51h19M56 66h48M56 76h32"
        {...roundStroke}
        stroke={colors.illustrationGlass}
        strokeWidth={4.5}
      />
    </G>
  ),
  air: (colors) => (
    <G>
      <Circle cx={108} cy={34} r={16} fill={amber} />
      <Path d={CLOUD_PATH} fill={colors.primary} />
      <Path
        d="M56 58h28a6 6 0 1 0-6-7M62 68h38"
        {...roundStroke}
        stroke={colors.illustrationGlass}
        strokeWidth={4}
      />
    </G>
  ),
  message: (colors) => (
    <G>
      <Path
        d="M54 26h52a12 12 0 0 1 12 12v26a12 12 0 0 1-12 12H76L60 89V76h-6a12 12 0 0 1-12-12V38a12 12 0 0 1 12-12z"
        fill={colors.primary}
      />
      <Path
        d="M58 44h44M58 58h28"
        {...roundStroke}
        stroke={colors.illustrationGlass}
        strokeWidth={5}
      />
      <Circle cx={116} cy={28} r={9} fill={amber} />
    </G>
  ),
} satisfies Record<string, Drawing>;
