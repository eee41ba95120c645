import { createPhotoTime, type PhotoTime } from '@/core/photo-time';

export interface Clock {
  getNowMs: () => number;
  /** Returns the offset at `epochMs` in the phone's current time zone; east of UTC is positive. */
  getUtcOffsetMinutes: (epochMs: number) => number;
}

export function getCurrentPhotoTime(clock: Clock): PhotoTime {
  const nowMs = clock.getNowMs();
  return createPhotoTime(nowMs, clock.getUtcOffsetMinutes(nowMs));
}
