import { createContext, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LocationResult } from '@/core/location';
import { useRequiredContext } from '@/core/use-required-context';
import { useLocale } from '@/services/locale-context';
import type { LocationAccess } from '@/services/permissions';

import type { LocationService } from './location-service';
import { getLocationStatus, type LocationStatus } from './location-status';

export const LocationContext = createContext<LocationService | null>(null);

export function useLocationService(): LocationService {
  return useRequiredContext(LocationContext, 'LocationContext');
}

/** Watches the position while `isVisible`. Only one component may use it. Causes no re-render. */
export function useLocationWatch(isVisible: boolean): void {
  const service = useLocationService();
  const { language } = useLocale();
  useEffect(() => {
    if (!isVisible) return undefined;
    service.start(language);
    return service.stop;
  }, [service, language, isVisible]);
}

/** Returns null until `useLocationWatch` has read the access. */
export function useLocationAccess(): LocationAccess | null {
  return useStore(useLocationService().trackerState, (state) => state.access);
}

export function useLocationStatus(): LocationStatus {
  return useStore(useLocationService().trackerState, useShallow(getLocationStatus));
}

/** Re-renders when the status, address or coordinates change, which can be at every fix. */
export function useLiveLocation(): LocationResult {
  return useStore(useLocationService().liveLocation);
}

/** Re-renders only when the result of `selectValue` changes, by shallow comparison. */
export function useLiveLocationValue<Value>(
  selectValue: (location: LocationResult) => Value,
): Value {
  return useStore(useLocationService().liveLocation, useShallow(selectValue));
}
