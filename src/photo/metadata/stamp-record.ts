import type { StampText } from '@/stamp/create-stamp';

import { encodeUtf8 } from '../container/bytes';
import { createSegment, type JpegSegment, SEGMENT_TYPES } from '../container/jpeg-segments';
import { type PhotoDetails, photoDetailsSchema } from '../photo-details';
import { getTagText, type TagGroup } from './photo-tags';

const NAMESPACE_URI = 'urn:timestamp-site-photo-camera:stamp/1.0/';
const NAMESPACE_PREFIX = 'sitephoto';

/** What this app's XMP says about a photo: the stamp's visible text, and where it came from. */
export type StampRecord = StampText & Pick<PhotoDetails, 'origin' | 'isDateEdited'>;

// exifreader drops namespaces, so each name must be unique without one.
const PROPERTY_NAMES: Record<keyof StampRecord, string> = {
  siteName: 'StampSiteName',
  dateTime: 'StampDateTime',
  address: 'StampAddress',
  coordinates: 'StampCoordinates',
  customLine: 'StampCustomLine',
  origin: 'StampOrigin',
  isDateEdited: 'StampDateEdited',
};

/** `text` holds no character that XML forbids, because `createStamp` normalizes it. */
function createElement(field: keyof StampRecord, text: string | null): string {
  if (text === null) return '';
  const tagName = `${NAMESPACE_PREFIX}:${PROPERTY_NAMES[field]}`;
  const escapedText = text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  return `<${tagName}>${escapedText}</${tagName}>`;
}

export function createXmpSegment(record: StampRecord): JpegSegment {
  const packet = [
    '<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>',
    '<x:xmpmeta xmlns:x="adobe:ns:meta/">',
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">',
    `<rdf:Description rdf:about="" xmlns:${NAMESPACE_PREFIX}="${NAMESPACE_URI}">`,
    createElement('siteName', record.siteName),
    createElement('dateTime', record.dateTime),
    createElement('address', record.address),
    createElement('coordinates', record.coordinates),
    createElement('customLine', record.customLine),
    createElement('origin', record.origin),
    createElement('isDateEdited', record.isDateEdited ? 'True' : 'False'),
    '</rdf:Description></rdf:RDF></x:xmpmeta>',
    '<?xpacket end="w"?>',
  ].join('');
  return createSegment(SEGMENT_TYPES.xmp, encodeUtf8(packet));
}

/** Returns null unless this app stamped the photo. */
export function readStampRecord(xmp: TagGroup): StampRecord | null {
  const origin = photoDetailsSchema.shape.origin.safeParse(getTagText(xmp, PROPERTY_NAMES.origin));
  const dateTime = getTagText(xmp, PROPERTY_NAMES.dateTime);
  if (!origin.success || dateTime === null) return null;
  return {
    siteName: getTagText(xmp, PROPERTY_NAMES.siteName),
    dateTime,
    address: getTagText(xmp, PROPERTY_NAMES.address),
    coordinates: getTagText(xmp, PROPERTY_NAMES.coordinates),
    customLine: getTagText(xmp, PROPERTY_NAMES.customLine),
    origin: origin.data,
    isDateEdited: getTagText(xmp, PROPERTY_NAMES.isDateEdited) === 'True',
  };
}
