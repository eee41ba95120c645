import type { TFunction } from 'i18next';

import { formatDateTime } from '@/stamp/format-date-time';

import type { Report, ReportEntry } from './report';

type EntryInfo = ReportEntry['info'];
type DateOptions = Pick<Report, 'use24h' | 'language'>;

export interface EntryField {
  name: string;
  value: string;
}

export function getEntryDateTime(info: EntryInfo, options: DateOptions, t: TFunction): string {
  if (info.stampRecord !== null) return info.stampRecord.dateTime;
  return info.takenAt === null ? t('report.noDate') : formatDateTime(info.takenAt.local, options);
}

/** Besides the date, only the stamp's visible text is printed: never the file's GPS tags. */
export function getEntryFields(info: EntryInfo, options: DateOptions, t: TFunction): EntryField[] {
  const stampFields = (['siteName', 'address', 'coordinates', 'customLine'] as const).flatMap(
    (key) => {
      const value = info.stampRecord?.[key] ?? null;
      return value === null ? [] : { name: t(`report.fields.${key}`), value };
    },
  );
  const dateField = {
    name: t('report.fields.dateTime'),
    value: getEntryDateTime(info, options, t),
  };
  return [dateField, ...stampFields];
}

/** Returns null for a photo that was stamped as it was taken, which needs no qualification. */
export function getOriginLabel({ stampRecord }: EntryInfo, t: TFunction): string | null {
  if (stampRecord === null) return t('report.labels.notStamped');
  const labels = [];
  if (stampRecord.origin === 'import') labels.push(t('report.labels.imported'));
  if (stampRecord.isDateEdited) labels.push(t('report.labels.dateEdited'));
  return labels.length === 0 ? null : labels.join(' · ');
}
