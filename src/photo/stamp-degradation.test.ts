import type { LocationResult } from '@/core/location';
import type { StampOptions } from '@/stamp/stamp-options';
import { createDetailsFixture, createLocationResult } from '@test/stamp-fixtures';

import { getStampDegradation } from './stamp-degradation';

const FIX = createLocationResult();
const GEOCODE_FAILED: LocationResult = { status: 'geocodeFailed', position: FIX.position };
const NO_FIX: LocationResult = { status: 'noFix' };
const DENIED: LocationResult = { status: 'denied' };
const addressOverride = '88 N Columbia Blvd';

function getDegradation(location: LocationResult, stampOptions: Partial<StampOptions>) {
  return getStampDegradation(createDetailsFixture({ location, stampOptions }));
}

describe('getStampDegradation', () => {
  it('returns null with a fix and an address', () => {
    expect(getDegradation(FIX, { format: 'dateAddressGps' })).toBeNull();
  });

  it.each([GEOCODE_FAILED, NO_FIX, DENIED])('returns $status for a missing address', (location) => {
    expect(getDegradation(location, { format: 'dateAddress' })).toBe(location.status);
  });

  it('returns null if the format needs no location', () => {
    expect(getDegradation(DENIED, { format: 'date' })).toBeNull();
  });

  it('returns null if the site supplies the address', () => {
    expect(getDegradation(NO_FIX, { format: 'dateAddress', addressOverride })).toBeNull();
  });

  it('reports missing coordinates although the site supplies the address', () => {
    expect(getDegradation(NO_FIX, { format: 'dateAddressGps', addressOverride })).toBe('noFix');
  });

  it('ignores a failed lookup if the site supplies the address and the fix the coordinates', () => {
    expect(
      getDegradation(GEOCODE_FAILED, { format: 'dateAddressGps', addressOverride }),
    ).toBeNull();
  });
});
