import type { PhotoTime } from '@/core/photo-time';
import type { Clock } from '@/services/clock';

import { formatDate, type ReportEntry } from './document/report';

const MS_PER_MINUTE = 60_000;

type TimeZone = Pick<Clock, 'getUtcOffsetMinutes'>;

export interface DraftEntry extends ReportEntry {
  /** Equal for two picks of the same photo. */
  fingerprint: string;
  /** Ascends in picking order. It orders the photos with equal or missing times. */
  sequenceNumber: number;
}

/** A time without an offset is read in the phone's time zone. A missing time sorts last. */
function getSortKeyMs(takenAt: PhotoTime | null, timeZone: TimeZone): number {
  if (takenAt === null) return Number.MAX_SAFE_INTEGER;
  const wallClockMs = Date.parse(`${takenAt.local}Z`) + takenAt.millisecond;
  const offsetMinutes = takenAt.utcOffsetMinutes ?? timeZone.getUtcOffsetMinutes(wallClockMs);
  return wallClockMs - offsetMinutes * MS_PER_MINUTE;
}

export function sortOldestFirst(entries: DraftEntry[], timeZone: TimeZone): DraftEntry[] {
  return entries
    .map((entry) => ({ entry, keyMs: getSortKeyMs(entry.info.takenAt, timeZone) }))
    .sort(
      (first, second) =>
        first.keyMs - second.keyMs || first.entry.sequenceNumber - second.entry.sequenceNumber,
    )
    .map(({ entry }) => entry);
}

export function isOldestFirst(entries: DraftEntry[], timeZone: TimeZone): boolean {
  return sortOldestFirst(entries, timeZone).every((entry, index) => entry === entries[index]);
}

/** Skips duplicates. Merges by time, unless the user has reordered `entries`: then it appends. */
export function addEntries(
  entries: DraftEntry[],
  pickedEntries: DraftEntry[],
  timeZone: TimeZone,
): DraftEntry[] {
  const uniqueEntries = [...entries, ...sortOldestFirst(pickedEntries, timeZone)].filter(
    (entry, index, allEntries) =>
      allEntries.findIndex(({ fingerprint }) => fingerprint === entry.fingerprint) === index,
  );
  return isOldestFirst(entries, timeZone)
    ? sortOldestFirst(uniqueEntries, timeZone)
    : uniqueEntries;
}

export function moveEntry(entries: DraftEntry[], fromIndex: number, toIndex: number): DraftEntry[] {
  const movedEntries = [...entries];
  movedEntries.splice(toIndex, 0, ...movedEntries.splice(fromIndex, 1));
  return movedEntries;
}

/** Names the site if the photos name exactly one, followed by their date or range of dates. */
export function getDefaultTitle(entries: ReportEntry[], genericName: string): string {
  const siteNames = new Set(entries.flatMap(({ info }) => info.stampRecord?.siteName ?? []));
  const names = siteNames.size === 1 ? [...siteNames] : [genericName];
  const dates = entries
    .flatMap(({ info }) => info.takenAt ?? [])
    .map(formatDate)
    .sort();
  const dateRange = [...new Set([...dates.slice(0, 1), ...dates.slice(-1)])].join('–');
  return [...names, dateRange].join(' ').trim();
}
