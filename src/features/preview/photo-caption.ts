import type { TFunction } from 'i18next';

import { getPosition, type LocationResult } from '@/core/location';
import type { SaveJob } from '@/photo/queue/save-job';

/** Decimal units, as the phones' own photo and file apps use. */
const BYTES_PER_KB = 1000;
const KB_PER_MB = 1000;

function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KB);
  if (kilobyteCount < KB_PER_MB) return `${kilobyteCount} KB`;
  return `${(kilobyteCount / KB_PER_MB).toFixed(1)} MB`;
}

function formatGps(location: LocationResult, t: TFunction): string {
  const position = getPosition(location);
  if (position === null) return t('preview.noGps');
  if (position.accuracyM === null) return 'GPS';
  return t('location.fix.label', { accuracyM: Math.ceil(position.accuracyM) });
}

/** Describes the file that Preview shows, such as `3024 × 4032 · 3.8 MB · GPS ±5 m`. */
export function formatPhotoCaption(job: SaveJob, t: TFunction): string {
  if (job.status === 'saving' && job.nextStep === 'stamp') return t('preview.stamping');
  const { output, details } = job;
  if (!output?.isStamped) return t('preview.noStamp');

  const parts = [`${output.size.width} × ${output.size.height}`, formatByteCount(output.byteCount)];
  if (details !== null) parts.push(formatGps(details.location, t));
  return parts.join(' · ');
}
