import type { PhotoTime } from '@/core/photo-time';
import { createStampRecord, createTime } from '@test/report-fixtures';

import { addEntries, getDefaultTitle, sortOldestFirst, type DraftEntry } from './draft-entries';

const TOKYO_TIME_ZONE = { getUtcOffsetMinutes: () => 540 };

function createEntry(
  name: string,
  takenAt: PhotoTime | null,
  siteName: string | null = null,
): DraftEntry {
  const info = { takenAt, stampRecord: createStampRecord({ siteName }) };
  return { imageUri: name, fingerprint: name, sequenceNumber: 1, caption: null, info };
}

const MORNING = createEntry('morning', createTime('2027-01-08T08:00:00'), 'North Depot');
const NOON = createEntry('noon', createTime('2027-01-08T12:00:00'), 'North Depot');
const EVENING = createEntry('evening', createTime('2027-01-08T18:00:00'), 'Clinic');
const NEXT_DAY = createEntry('next day', createTime('2027-01-09T08:00:00'), 'North Depot');
const UNDATED = createEntry('undated', null);

describe('sortOldestFirst', () => {
  it.each([
    ['compares instants across time zones', createTime('2027-01-08T16:00:00', 540)],
    ['reads a time without an offset in the phone’s zone', createTime('2027-01-08T16:00:00', null)],
  ])('%s', (_name, takenAt) => {
    const earlier = createEntry('earlier', takenAt);

    expect(sortOldestFirst([MORNING, earlier], TOKYO_TIME_ZONE)).toEqual([earlier, MORNING]);
  });

  it('orders photos of one second by millisecond', () => {
    const later = createEntry('later', { ...createTime('2027-01-08T08:00:00'), millisecond: 400 });

    expect(sortOldestFirst([later, MORNING], TOKYO_TIME_ZONE)).toEqual([MORNING, later]);
  });

  it('puts undated photos last', () => {
    expect(sortOldestFirst([UNDATED, NOON], TOKYO_TIME_ZONE)).toEqual([NOON, UNDATED]);
  });
});

describe('addEntries', () => {
  it('merges by time', () => {
    expect(addEntries([MORNING, EVENING], [NOON], TOKYO_TIME_ZONE)).toEqual([
      MORNING,
      NOON,
      EVENING,
    ]);
  });

  it('appends to the user’s own order', () => {
    expect(addEntries([EVENING, NOON], [MORNING], TOKYO_TIME_ZONE)).toEqual([
      EVENING,
      NOON,
      MORNING,
    ]);
  });

  it('keeps the captioned entry when its photo is picked again', () => {
    const captioned = { ...NOON, caption: 'Slab' };

    expect(addEntries([captioned], [NOON], TOKYO_TIME_ZONE)).toEqual([captioned]);
  });
});

describe('getDefaultTitle', () => {
  it.each([
    ['one site and day', [MORNING, NOON], 'North Depot 2027/01/08'],
    ['several days', [NEXT_DAY, MORNING], 'North Depot 2027/01/08–2027/01/09'],
    ['several sites', [MORNING, EVENING], 'Photo report 2027/01/08'],
    ['no site and no date', [UNDATED], 'Photo report'],
  ])('describes %s', (_name, entries, expectedTitle) => {
    expect(getDefaultTitle(entries, 'Photo report')).toBe(expectedTitle);
  });
});
