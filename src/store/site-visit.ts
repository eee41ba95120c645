import { useMemo } from 'react';
import { useValue } from 'tinybase/ui-react';
import { z } from 'zod';

import { coordinatesSchema } from '@/core/location';

import { useAppStore, type AppStore } from './app-store';

const VALUE_ID = 'siteVisit';

const siteVisitSchema = z.object({
  coordinates: coordinatesSchema,
  startedAtMs: z.number(),
  answeredPresetIds: z.array(z.string()),
});

/** Where and when the user answered the wrong-site prompt, and for which presets. */
export type SiteVisit = z.infer<typeof siteVisitSchema>;

export function useSiteVisit(): SiteVisit | null {
  const value = useValue(VALUE_ID, useAppStore().data);
  return useMemo(() => siteVisitSchema.safeParse(value).data ?? null, [value]);
}

export function setSiteVisit(store: AppStore, visit: SiteVisit): void {
  store.data.setValue(VALUE_ID, visit);
}

export function deleteSiteVisit(store: AppStore): void {
  store.data.delValue(VALUE_ID);
}
