import { useMemo } from 'react';
import { useValue } from 'tinybase/ui-react';
import { z } from 'zod';

import { useAppStore, type AppStore } from './app-store';
import { updateSettings } from './settings';
import { optionalTextSchema } from './stored-text';

const VALUE_ID = 'recentCustomLines';
const MAX_LINE_COUNT = 8;

const recentLinesSchema = z
  .array(optionalTextSchema)
  .catch([])
  .transform((lines) => lines.filter((line) => line !== null));

/** Returns the most recently used line first. */
export function getRecentCustomLines(store: AppStore): string[] {
  return recentLinesSchema.parse(store.data.getValue(VALUE_ID));
}

export function useRecentCustomLines(): string[] {
  const value = useValue(VALUE_ID, useAppStore().data);
  return useMemo(() => recentLinesSchema.parse(value), [value]);
}

/** Sets the stamp's custom line and moves it to the front of the recent lines. */
export function setCustomLine(store: AppStore, customLine: string | null): void {
  store.data.transaction(() => {
    updateSettings(store, { customLine });
    if (customLine === null) return;
    const lines = [...new Set([customLine, ...getRecentCustomLines(store)])];
    store.data.setValue(VALUE_ID, lines.slice(0, MAX_LINE_COUNT));
  });
}

export function removeRecentCustomLine(store: AppStore, removedLine: string): void {
  const lines = getRecentCustomLines(store).filter((line) => line !== removedLine);
  store.data.setValue(VALUE_ID, lines);
}
