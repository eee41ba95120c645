import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { usePalette, type ColorName } from './theme';

export type IconTileTone = 'neutral' | 'tinted' | 'accent';

const TONE_COLORS: Record<IconTileTone, { background: ColorName; icon: ColorName }> = {
  neutral: { background: 'raised', icon: 'text' },
  tinted: { background: 'accentTint', icon: 'accentText' },
  accent: { background: 'accent', icon: 'onAccent' },
};

interface IconTileProps {
  icon: IconName;
  tone?: IconTileTone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 40 }: IconTileProps): ReactNode {
  const colors = TONE_COLORS[tone];
  const backgroundColor = usePalette()[colors.background];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={colors.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
