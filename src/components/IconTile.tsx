import { StyleSheet, View } from 'react-native';

import { tones } from '../styles/colors';
import { type Tone, useTheme } from '../styles/theme';
import { Icon, type IconName } from './Icon';

const RADIUS_RATIO = 0.32;
const ICON_RATIO = 0.47;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 44 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * RADIUS_RATIO };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * ICON_RATIO)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
