import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/core/user-text';

import { getPrintedAddress, type BatchPhoto, type PhotoEdits } from './batch-photo';
import { DateTimeSheet } from './date-time-sheet';
import { LineSheet } from './line-sheet';
import { SiteSheet } from './site-sheet';
import type { StampBatch } from './stamp-batch';

export type EditableField = keyof PhotoEdits;

interface FieldEditorProps {
  batch: StampBatch;
  photo: BatchPhoto;
  photoCount: number;
  field: EditableField;
  onClose: () => void;
}

/** The sheet that edits one field of `photo`. */
export function FieldEditor({
  batch,
  photo,
  photoCount,
  field,
  onClose,
}: FieldEditorProps): ReactNode {
  const { t } = useTranslation();
  const printedAddress = getPrintedAddress(photo, batch.settings).text;
  const isDateOnly = batch.settings.stampOptions.format === 'date';

  function submitEdits(changes: Partial<PhotoEdits>, isAppliedToAll = false): void {
    batch.editPhotos(isAppliedToAll ? 'all' : photo.photoNumber, changes);
    onClose();
  }

  function submitAddress(address: string | null, isAppliedToAll: boolean): void {
    // An unchanged address keeps following the photo's site or GPS.
    if (address === printedAddress && !isAppliedToAll) onClose();
    else submitEdits({ address }, isAppliedToAll);
  }

  switch (field) {
    case 'localDateTime':
      return (
        <DateTimeSheet
          photo={photo}
          onSubmit={(localDateTime) => submitEdits({ localDateTime })}
          onClose={onClose}
        />
      );
    case 'site':
      return (
        <SiteSheet
          initialSite={photo.edits.site}
          photoCount={photoCount}
          onSubmit={(site, isAppliedToAll) => submitEdits({ site }, isAppliedToAll)}
          onClose={onClose}
        />
      );
    case 'address':
      return (
        <LineSheet
          title={t('retroStamp.address')}
          label={t('retroStamp.addressLabel')}
          helperText={isDateOnly ? undefined : t('retroStamp.addressHint')}
          initialLine={printedAddress}
          maxCodePointCount={TEXT_LIMITS.address}
          photoCount={photoCount}
          onSubmit={submitAddress}
          onClose={onClose}
        />
      );
    case 'customLine':
      return (
        <LineSheet
          title={t('retroStamp.customLine')}
          label={t('retroStamp.customLineLabel')}
          helperText={t('retroStamp.customLineHint')}
          initialLine={photo.edits.customLine}
          maxCodePointCount={TEXT_LIMITS.customLine}
          photoCount={photoCount}
          onSubmit={(customLine, isAppliedToAll) => submitEdits({ customLine }, isAppliedToAll)}
          onClose={onClose}
        />
      );
  }
}
