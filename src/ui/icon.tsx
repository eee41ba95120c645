import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { usePalette, type ColorName } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function loadIconFont(): Promise<void> {
  return MaterialCommunityIcons.loadFont();
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
