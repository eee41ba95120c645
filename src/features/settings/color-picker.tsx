import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STAMP_PALETTES } from '@/stamp/draw-stamp';
import { STAMP_COLORS, type StampColor } from '@/stamp/stamp-options';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const RING_SIZE = 44;
const SWATCH_SIZE = 32;

interface ColorPickerProps {
  selectedColor: StampColor;
  onSelect: (color: StampColor) => void;
}

export function ColorPicker({ selectedColor, onSelect }: ColorPickerProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={t('settings.color')} style={styles.group}>
      {STAMP_COLORS.map((color) => {
        const isSelected = color === selectedColor;
        const swatchColors = {
          backgroundColor: STAMP_PALETTES[color].text,
          borderColor: palette.switchTrack,
        };
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`settings.colors.${color}`)}
            aria-checked={isSelected}
            onPress={() => onSelect(color)}
            style={[styles.circle, styles.target]}
          >
            <View style={[styles.circle, isSelected && styles.ring, { borderColor: palette.text }]}>
              <View style={[styles.circle, styles.swatch, swatchColors]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', marginVertical: SPACING.xs },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  ring: { width: RING_SIZE, height: RING_SIZE, borderWidth: 2.5 },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderWidth: 1 },
});
