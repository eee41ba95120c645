import { useMemo } from 'react';

import { useLocale } from '@/services/locale-context';
import type { StampOptions } from '@/stamp/stamp-options';
import { useEntitlement } from '@/store/entitlement';
import { usePresets, type SitePreset } from '@/store/presets';
import { useSettings, type Settings } from '@/store/settings';

import {
  getActivePreset,
  getCapabilities,
  getEffectiveSettings,
  getStampOptions,
  type Capabilities,
} from './tier-policy';

export function useCapabilities(): Capabilities {
  const { isPlus } = useEntitlement();
  return useMemo(() => getCapabilities({ isPlus }), [isPlus]);
}

export function useEffectiveSettings(): Settings {
  const settings = useSettings();
  const capabilities = useCapabilities();
  return useMemo(() => getEffectiveSettings(settings, capabilities), [settings, capabilities]);
}

export function useActivePreset(): SitePreset | null {
  return getActivePreset(usePresets(), useSettings().activePresetId, useCapabilities());
}

/** Returns the options with which a photo taken now would be stamped. */
export function useStampOptions(): StampOptions {
  const settings = useEffectiveSettings();
  const activePreset = useActivePreset();
  const capabilities = useCapabilities();
  const { language } = useLocale();
  return useMemo(
    () => getStampOptions(settings, activePreset, capabilities, language),
    [settings, activePreset, capabilities, language],
  );
}
