import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '@/stamp/format-date-time';
import { LinkRow } from '@/ui/link-row';
import { ListSection } from '@/ui/list-section';

import { getPrintedAddress, getTakenAt, type BatchPhoto, type BatchSettings } from './batch-photo';
import type { EditableField } from './field-editor';

interface StampFieldsProps {
  photo: BatchPhoto;
  settings: BatchSettings;
  onEdit: (field: EditableField) => void;
}

/** Lists each value of the stamp and where it came from. */
export function StampFields({ photo, settings, onEdit }: StampFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { edits, info } = photo;
  const takenAt = getTakenAt(photo);
  const dateSource = edits.localDateTime === null ? (info.takenAtSource ?? 'missing') : 'typed';
  const address = getPrintedAddress(photo, settings);
  const addressPlaceholder = t(
    address.status === 'pending' ? 'retroStamp.findingAddress' : 'retroStamp.typeAddress',
  );

  return (
    <ListSection>
      <LinkRow
        icon="clock-outline"
        title={
          takenAt === null
            ? t('retroStamp.enterDate')
            : formatDateTime(takenAt.local, settings.stampOptions)
        }
        description={t(`retroStamp.dateSources.${dateSource}`)}
        titleColor={takenAt === null ? 'error' : 'text'}
        onPress={() => onEdit('localDateTime')}
      />
      <LinkRow
        icon="map-marker-outline"
        title={edits.site?.name ?? t('common.none')}
        description={t('retroStamp.site')}
        onPress={() => onEdit('site')}
      />
      <LinkRow
        icon="crosshairs-gps"
        title={address.text ?? addressPlaceholder}
        description={t(`retroStamp.addressSources.${address.status}`)}
        titleColor={address.text === null ? 'accentText' : 'text'}
        onPress={() => onEdit('address')}
      />
      <LinkRow
        icon="text-short"
        title={edits.customLine ?? t('common.none')}
        description={t('retroStamp.customLine')}
        onPress={() => onEdit('customLine')}
      />
    </ListSection>
  );
}
