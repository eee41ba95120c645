import { useEffect } from 'react';

import { getSelectablePresets } from '@/entitlement/tier-policy';
import { useActivePreset, useCapabilities } from '@/entitlement/use-tier';
import { useLiveLocationValue } from '@/location/use-location';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/app-store';
import { updatePreset, usePresets, type SitePreset } from '@/store/presets';
import { updateSettings } from '@/store/settings';
import { deleteSiteVisit, setSiteVisit, useSiteVisit } from '@/store/site-visit';

import { getCoordinates } from './site-position';
import { addAnswer, findNearbyPreset, hasVisitEnded, isAwayFromSite } from './wrong-site-policy';

interface WrongSite {
  activePreset: SitePreset;
  nearbyPreset: SitePreset | null;
  /** Answers the prompt for this visit. `presetId` may be that of the active preset. */
  selectPreset: (presetId: string | null) => void;
  moveSiteHere: () => void;
}

/** Returns null unless the active site is far away and the user has not answered on this visit. */
export function useWrongSite(): WrongSite | null {
  const { clock } = useServices();
  const store = useAppStore();
  const activePreset = useActivePreset();
  const selectablePresets = getSelectablePresets(usePresets(), useCapabilities());
  const position = useLiveLocationValue(getCoordinates);
  const storedVisit = useSiteVisit();
  const hasEnded =
    storedVisit !== null &&
    position !== null &&
    hasVisitEnded(storedVisit, position, clock.getNowMs());
  const visit = hasEnded ? null : storedVisit;

  // A return to the same position is a new visit.
  useEffect(() => {
    if (hasEnded) deleteSiteVisit(store);
  }, [hasEnded, store]);

  if (activePreset === null || position === null) return null;
  if (!isAwayFromSite(activePreset, position)) return null;
  if (visit?.answeredPresetIds.includes(activePreset.id)) return null;
  return {
    activePreset,
    nearbyPreset: findNearbyPreset(selectablePresets, position),
    selectPreset: (presetId) => {
      setSiteVisit(store, addAnswer(visit, activePreset.id, position, clock.getNowMs()));
      updateSettings(store, { activePresetId: presetId });
    },
    moveSiteHere: () => updatePreset(store, activePreset.id, { coordinates: position }),
  };
}
