import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import ExifReader from 'exifreader';

/** Tags by exifreader's names. A file can hold a value of any type under any name. */
export type TagGroup = Partial<Record<string, { value?: unknown }>>;

export interface PhotoTags {
  exif: TagGroup;
  xmp: TagGroup;
}

/** Some cameras end their XMP with a NUL, which XML forbids. */
function parseXmp(xml: string): unknown {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  return parser.parseFromString(xml.replaceAll('\0', ''), 'application/xml');
}

function loadTags(bytes: Uint8Array, includeTags: { exif: true; xmp?: true }): PhotoTags {
  try {
    const tags = ExifReader.load(bytes, {
      expanded: true,
      includeTags,
      // Hermes has no DOMParser, and exifreader's own fallback needs Node's require.
      domParser: { parseFromString: parseXmp },
    });
    return { exif: { ...tags.exif } as TagGroup, xmp: { ...tags.xmp } };
  } catch {
    // exifreader throws if a file has no readable metadata. The pixels are still usable.
    return { exif: {}, xmp: {} };
  }
}

export function readPhotoTags(metadataBytes: Uint8Array): PhotoTags {
  return loadTags(metadataBytes, { exif: true, xmp: true });
}

/** Skips the XML parsing that XMP needs. */
export function readExifTags(metadataBytes: Uint8Array): TagGroup {
  return loadTags(metadataBytes, { exif: true }).exif;
}

/** Returns the offset of the file's EXIF block, or null if it has none. */
export function findExifOffset(bytes: Uint8Array): number | null {
  const { metadataRange } = ExifReader.load(bytes, {
    expanded: true,
    includeOffsets: true,
    includeTags: { exif: true },
  });
  return metadataRange?.blocks.find(({ type }) => type === 'exif')?.start ?? null;
}

/** Returns the trimmed text, or null if the tag is absent, blank or not text. */
export function getTagText(tags: TagGroup, name: string): string | null {
  const value = tags[name]?.value;
  // EXIF text is a list of the NUL-terminated strings. Cameras leave garbage after the first.
  const text: unknown = Array.isArray(value) ? value[0] : value;
  return typeof text === 'string' && text.trim() !== '' ? text.trim() : null;
}

/** Returns all numbers of the tag; for rationals, alternating numerators and denominators. */
export function getTagNumbers(tags: TagGroup, name: string): number[] {
  return [tags[name]?.value].flat(2).filter((value) => typeof value === 'number');
}
