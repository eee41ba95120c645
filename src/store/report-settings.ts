import { useMemo } from 'react';
import { useRow } from 'tinybase/ui-react';
import { z } from 'zod';

import { useAppStore, type AppStore } from './app-store';
import { optionalTextSchema } from './stored-text';

const TABLE_ID = 'reportSettings';
const ROW_ID = 'current';

export const PHOTOS_PER_PAGE_OPTIONS = [2, 3, 6] as const;
export const PAPER_SIZES = ['a4', 'letter'] as const;

export type PhotosPerPage = (typeof PHOTOS_PER_PAGE_OPTIONS)[number];
export type PaperSize = (typeof PAPER_SIZES)[number];

const reportSettingsSchema = z.object({
  author: optionalTextSchema,
  photosPerPage: z.literal(PHOTOS_PER_PAGE_OPTIONS).catch(3),
  /** Null follows the phone's region. */
  paperSize: z.enum(PAPER_SIZES).nullable().catch(null),
});

export type ReportSettings = z.infer<typeof reportSettingsSchema>;

export function updateReportSettings(store: AppStore, changes: Partial<ReportSettings>): void {
  store.data.setPartialRow(TABLE_ID, ROW_ID, changes);
}

export function useReportSettings(): ReportSettings {
  const row = useRow(TABLE_ID, ROW_ID, useAppStore().data);
  return useMemo(() => reportSettingsSchema.parse(row), [row]);
}
