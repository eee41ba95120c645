import { tzOffset } from '@date-fns/tz';

import type { Clock } from '@/services/clock';

import type { FakePhone } from './fake-phone';

/** The system time, which Jest's fake timers control, in the fake phone's time zone. */
export function createClockFake(phone: FakePhone): Clock {
  return {
    getNowMs: () => Date.now(),
    getUtcOffsetMinutes: (epochMs) => tzOffset(phone.getState().timeZone, new Date(epochMs)),
  };
}
