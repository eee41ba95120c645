import type { Language } from '@/core/language';
import { DEFAULT_STAMP_STYLE, type StampFormat, type StampOptions } from '@/stamp/stamp-options';
import type { Entitlement } from '@/store/entitlement';
import type { SitePreset } from '@/store/presets';
import type { Settings } from '@/store/settings';

export interface Capabilities {
  canStampCoordinates: boolean;
  canUseCustomLine: boolean;
  canStyleStamp: boolean;
  canRetroStamp: boolean;
  canKeepShooting: boolean;
  canCreateReport: boolean;
  canUpgrade: boolean;
  hasWatermark: boolean;
  hasAds: boolean;
  presetLimit: number;
}

const FREE_PRESET_LIMIT = 1;

/** The only function that branches on `isPlus`. */
export function getCapabilities({ isPlus }: Pick<Entitlement, 'isPlus'>): Capabilities {
  return {
    canStampCoordinates: isPlus,
    canUseCustomLine: isPlus,
    canStyleStamp: isPlus,
    canRetroStamp: isPlus,
    canKeepShooting: isPlus,
    canCreateReport: isPlus,
    canUpgrade: !isPlus,
    hasWatermark: !isPlus,
    hasAds: !isPlus,
    presetLimit: isPlus ? Infinity : FREE_PRESET_LIMIT,
  };
}

export function canUseFormat(format: StampFormat, capabilities: Capabilities): boolean {
  return format !== 'dateAddressGps' || capabilities.canStampCoordinates;
}

/** Limits apply on read, so a refund deletes nothing and stored choices return with Plus. */
export function getEffectiveSettings(settings: Settings, capabilities: Capabilities): Settings {
  return {
    ...settings,
    ...(capabilities.canStyleStamp ? {} : DEFAULT_STAMP_STYLE),
    format: canUseFormat(settings.format, capabilities) ? settings.format : 'dateAddress',
    customLine: capabilities.canUseCustomLine ? settings.customLine : null,
    isContinuousCaptureEnabled: capabilities.canKeepShooting && settings.isContinuousCaptureEnabled,
  };
}

/** `presets` must be in ascending `sortOrder`. */
export function getSelectablePresets(
  presets: SitePreset[],
  capabilities: Capabilities,
): SitePreset[] {
  return presets.slice(0, capabilities.presetLimit);
}

export function canAddPreset(presets: SitePreset[], capabilities: Capabilities): boolean {
  return presets.length < capabilities.presetLimit;
}

/** A locked or deleted active preset reads as None. */
export function getActivePreset(
  presets: SitePreset[],
  activePresetId: string | null,
  capabilities: Capabilities,
): SitePreset | null {
  const selectablePresets = getSelectablePresets(presets, capabilities);
  return selectablePresets.find((preset) => preset.id === activePresetId) ?? null;
}

export function getStampOptions(
  effectiveSettings: Settings,
  activePreset: SitePreset | null,
  capabilities: Capabilities,
  language: Language,
): StampOptions {
  const { format, position, size, color, use24h, customLine } = effectiveSettings;
  return {
    format,
    position,
    size,
    color,
    use24h,
    customLine,
    language,
    siteName: activePreset?.name ?? null,
    addressOverride: activePreset?.addressOverride ?? null,
    hasWatermark: capabilities.hasWatermark,
  };
}
