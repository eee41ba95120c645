import type { Language } from '@/core/language';
import { getDistanceM, type LocationFix } from '@/core/location';
import type { Services } from '@/services/services';

import { ADDRESS_RADIUS_M, getAddressKey, type AddressQuery } from './address-policy';
import { lookUpAreaAddress } from './area-address';
import { isWithinPeriod } from './clock-skew';
import { getSpeedMps } from './fix-policy';
import type { StreetAddresses } from './street-address/street-addresses';

/** A faster phone is in a vehicle, and leaves the radius of an address within seconds. */
const MAX_STREET_LOOKUP_SPEED_MPS = 5;
const STREET_REQUEST_INTERVAL_MS = 3000;
const AREA_RETRY_DELAY_MS = 5000;

interface AreaLookup extends AddressQuery {
  address: string | null;
  completedAtMs: number;
}

interface PrefetchedAddress {
  address: string | null;
  /** True if `address` is null only because the gazetteer has not answered yet. */
  isPending: boolean;
}

/** Looks up addresses as fixes arrive, so that the shutter can read them synchronously. */
export interface AddressPrefetcher {
  getAddress: (fix: LocationFix, language: Language) => PrefetchedAddress;
  prefetchAddress: (fix: LocationFix, language: Language) => void;
}

export function createAddressPrefetcher(
  { clock, gazetteer }: Pick<Services, 'clock' | 'gazetteer'>,
  streetAddresses: StreetAddresses,
  onLookupComplete: () => void,
): AddressPrefetcher {
  let areaLookup: AreaLookup | null = null;
  let isAreaLookupPending = false;
  let isStreetLookupPending = false;
  let streetRequestEndMs = -Infinity;

  function getAddress(fix: LocationFix, language: Language): PrefetchedAddress {
    const streetAddress = streetAddresses.findAddress(fix, language);
    if (streetAddress !== null) return { address: streetAddress, isPending: false };
    if (areaLookup?.language === language && getDistanceM(areaLookup, fix) <= ADDRESS_RADIUS_M) {
      return { address: areaLookup.address, isPending: false };
    }
    return { address: null, isPending: true };
  }

  function isAreaLookupNeeded(query: AddressQuery): boolean {
    if (areaLookup === null || getAddressKey(areaLookup) !== getAddressKey(query)) return true;
    const { address, completedAtMs } = areaLookup;
    return (
      address === null && !isWithinPeriod(completedAtMs, AREA_RETRY_DELAY_MS, clock.getNowMs())
    );
  }

  async function prefetchAreaAddress(query: AddressQuery): Promise<void> {
    if (isAreaLookupPending || !isAreaLookupNeeded(query)) return;
    isAreaLookupPending = true;
    const address = await lookUpAreaAddress(gazetteer, query, query.language);
    areaLookup = { ...query, address, completedAtMs: clock.getNowMs() };
    isAreaLookupPending = false;
    onLookupComplete();
  }

  async function prefetchStreetAddress(fix: LocationFix, language: Language): Promise<void> {
    if (isStreetLookupPending || getSpeedMps(fix) > MAX_STREET_LOOKUP_SPEED_MPS) return;
    if (isWithinPeriod(streetRequestEndMs, STREET_REQUEST_INTERVAL_MS, clock.getNowMs())) return;
    isStreetLookupPending = true;
    const hasSentRequest = await streetAddresses.fetchAddress(fix, language);
    if (hasSentRequest) streetRequestEndMs = clock.getNowMs();
    isStreetLookupPending = false;
    onLookupComplete();
  }

  function prefetchAddress(fix: LocationFix, language: Language): void {
    void prefetchStreetAddress(fix, language);
    void prefetchAreaAddress({ lat: fix.lat, lon: fix.lon, language });
  }

  return { getAddress, prefetchAddress };
}
