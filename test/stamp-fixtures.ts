import { createNodePhotoServices } from '@dev/node/create-node-photo-services';

import type { Coordinates, LocationResult } from '@/core/location';
import type { PhotoDetails } from '@/photo/photo-details';
import { stampPhoto } from '@/photo/stamp-photo';
import { createStamp } from '@/stamp/create-stamp';
import { DEFAULT_STAMP_STYLE, type StampOptions } from '@/stamp/stamp-options';

type DetailOverrides = Partial<Omit<PhotoDetails, 'stampOptions'>> & {
  stampOptions?: Partial<StampOptions>;
};

export function createLocationResult(
  coordinates: Coordinates = { lat: 45.53012, lon: -122.68145 },
) {
  return {
    status: 'fix',
    position: { ...coordinates, altitudeM: 12.5, accuracyM: 5, measuredAtMs: 1_799_455_320_000 },
    address: '1100 NW 10th Ave, Portland, OR',
  } satisfies LocationResult;
}

export function createDetailsFixture(overrides: DetailOverrides = {}): PhotoDetails {
  return {
    origin: 'camera',
    takenAt: { local: '2027-01-08T16:42:07', millisecond: 50, utcOffsetMinutes: -480 },
    isDateEdited: false,
    location: createLocationResult(),
    quality: 'high',
    deviceOrientation: 0,
    ...overrides,
    stampOptions: {
      ...DEFAULT_STAMP_STYLE,
      language: 'en',
      format: 'dateAddress',
      hasWatermark: false,
      use24h: true,
      siteName: null,
      customLine: null,
      addressOverride: null,
      ...overrides.stampOptions,
    },
  };
}

export function createStampFixture(
  options: Partial<StampOptions> = {},
  location: LocationResult = createLocationResult(),
) {
  const { stampOptions, takenAt } = createDetailsFixture({ stampOptions: options });
  return createStamp(stampOptions, takenAt, location);
}

/** Returns the pipeline's services with `sourceBytes` stored at `sourceUri`. */
export async function createPipelineFixture(sourceBytes: Uint8Array) {
  const services = await createNodePhotoServices();
  const sourceUri = services.files.getUri('sources', 'source.jpg');
  await services.files.writeBytes(sourceUri, sourceBytes);
  return { services, sourceUri };
}

/** Runs the real pipeline and resolves with the stamped JPEG. */
export async function stampFixture(sourceBytes: Uint8Array, overrides: DetailOverrides = {}) {
  const { services, sourceUri } = await createPipelineFixture(sourceBytes);
  return (await stampPhoto(services, sourceUri, createDetailsFixture(overrides))).bytes;
}
