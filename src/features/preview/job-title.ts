import type { TFunction } from 'i18next';

import type { SaveJob } from '@/photo/queue/save-job';
import { formatDateTime } from '@/stamp/format-date-time';

/** Identifies a photo by its time, written as on its stamp. */
export function formatJobTitle({ details }: SaveJob, t: TFunction): string {
  if (details === null) return t('unsaved.recoveredTitle');
  return formatDateTime(details.takenAt.local, details.stampOptions);
}
