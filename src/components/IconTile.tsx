import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { type Tone, toneColors } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
