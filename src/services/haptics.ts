export type HapticEffect = 'shutter' | 'selection' | 'success' | 'error';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}
