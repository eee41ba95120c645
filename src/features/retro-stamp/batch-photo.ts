import type { LocationResult } from '@/core/location';
import type { PhotoQuality } from '@/core/photo-quality';
import type { PhotoTime } from '@/core/photo-time';
import { createLocationResult } from '@/location/location-result';
import type { ImportedPhoto } from '@/photo/import/import-photos';
import type { PhotoDetails } from '@/photo/photo-details';
import type { PickerSource } from '@/services/photo-picker';
import type { StampOptions } from '@/stamp/stamp-options';
import type { SitePreset } from '@/store/presets';

/** The camera's site and custom line describe today's work, so a batch does not inherit them. */
export interface BatchSettings {
  stampOptions: Omit<StampOptions, 'siteName' | 'addressOverride' | 'customLine'>;
  quality: PhotoQuality;
}

/** What the user entered. Null means that the field is not edited. */
export interface PhotoEdits {
  /** A `PhotoTime.local` value. */
  localDateTime: string | null;
  site: SitePreset | null;
  address: string | null;
  customLine: string | null;
}

export interface BatchPhoto extends ImportedPhoto {
  pickerSource: PickerSource;
  location: LocationResult;
  /** True until the lookup of the photo's position has updated `location`. */
  isAddressPending: boolean;
  edits: PhotoEdits;
}

export type PrintedAddress =
  | { status: 'typed' | 'site' | 'gps'; text: string }
  | { status: 'pending' | 'notFound' | 'noGps' | 'dateOnly'; text: null };

export function createBatchPhoto(
  photo: ImportedPhoto,
  pickerSource: PickerSource,
  { stampOptions }: BatchSettings,
): BatchPhoto {
  const { position } = photo.info;
  return {
    ...photo,
    pickerSource,
    location: position === null ? { status: 'noFix' } : createLocationResult(position, null),
    // A lookup can send the position to the OS geocoder, so it runs only for a printed address.
    isAddressPending: position !== null && stampOptions.format !== 'date',
    edits: { localDateTime: null, site: null, address: null, customLine: null },
  };
}

export function applyEdits(photo: BatchPhoto, changes: Partial<PhotoEdits>): BatchPhoto {
  const edits = { ...photo.edits, ...changes };
  const isOwnDate = edits.localDateTime === photo.info.takenAt?.local;
  return { ...photo, edits: isOwnDate ? { ...edits, localDateTime: null } : edits };
}

export function hasEdits({ edits }: BatchPhoto): boolean {
  return Object.values(edits).some((value) => value !== null);
}

/** Returns true if `photo` has a typed value that no other photo of the batch has. */
export function hasUniqueText(photo: BatchPhoto, photos: BatchPhoto[]): boolean {
  return (['localDateTime', 'address', 'customLine'] as const).some((field) => {
    const text = photo.edits[field];
    return text !== null && photos.filter(({ edits }) => edits[field] === text).length === 1;
  });
}

export function getTakenAt({ edits, info }: BatchPhoto): PhotoTime | null {
  if (edits.localDateTime === null) return info.takenAt;
  // The photo's own offset may not apply on another date.
  return { local: edits.localDateTime, millisecond: 0, utcOffsetMinutes: null };
}

export function isUndated(photo: BatchPhoto): boolean {
  return getTakenAt(photo) === null;
}

export function hasPosition({ info }: BatchPhoto): boolean {
  return info.position !== null;
}

export function getPrintedAddress(photo: BatchPhoto, settings: BatchSettings): PrintedAddress {
  const { edits, location } = photo;
  const siteAddress = edits.site?.addressOverride ?? null;
  if (edits.address !== null) return { status: 'typed', text: edits.address };
  if (settings.stampOptions.format === 'date') return { status: 'dateOnly', text: null };
  if (siteAddress !== null) return { status: 'site', text: siteAddress };
  if (photo.isAddressPending) return { status: 'pending', text: null };
  if (location.status === 'fix') return { status: 'gps', text: location.address };
  return { status: location.status === 'geocodeFailed' ? 'notFound' : 'noGps', text: null };
}

/** Determines both the preview and the saved photo. Returns null for an undated photo. */
export function createPhotoDetails(
  photo: BatchPhoto,
  settings: BatchSettings,
): PhotoDetails | null {
  const takenAt = getTakenAt(photo);
  if (takenAt === null) return null;

  const { stampOptions, quality } = settings;
  const address = getPrintedAddress(photo, settings).text;
  const isAddressAdded = stampOptions.format === 'date' && address !== null;
  return {
    origin: 'import',
    takenAt,
    // A stamped photo's EXIF holds the date that was entered for it.
    isDateEdited:
      photo.edits.localDateTime !== null || photo.info.stampRecord?.isDateEdited === true,
    location: photo.location,
    stampOptions: {
      ...stampOptions,
      format: isAddressAdded ? 'dateAddress' : stampOptions.format,
      siteName: photo.edits.site?.name ?? null,
      addressOverride: address,
      customLine: photo.edits.customLine,
    },
    quality,
    deviceOrientation: 0,
  };
}
