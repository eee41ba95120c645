import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services';
import { Notice } from '@/ui/notice';

import { getPrintedAddress, hasPosition, type BatchPhoto } from './batch-photo';
import type { StampBatch } from './stamp-batch';

interface PhotoNoticesProps {
  batch: StampBatch;
  photo: BatchPhoto;
  onTypeAddress: () => void;
}

export function PhotoNotices({ batch, photo, onTypeAddress }: PhotoNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const isGpsNeeded =
    getPrintedAddress(photo, batch.settings).status === 'noGps' ||
    (!hasPosition(photo) && batch.settings.stampOptions.format === 'dateAddressGps');
  const isGpsRemoved =
    photoPicker.isGpsRemovedByLibraryPicker && photo.pickerSource === 'photoLibrary';

  return (
    <>
      {photo.info.stampRecord !== null && (
        <Notice
          icon="alert-outline"
          title={t('retroStamp.stampedTitle')}
          body={t('retroStamp.stampedBody')}
        />
      )}
      {isGpsNeeded && isGpsRemoved && (
        <Notice
          icon="crosshairs-off"
          title={t('retroStamp.gpsRemovedTitle')}
          body={t('retroStamp.gpsRemovedBody')}
          actions={[
            { label: t('retroStamp.chooseFiles'), onPress: () => void batch.addPhotos('files') },
            { label: t('retroStamp.typeAddress'), onPress: onTypeAddress },
          ]}
        />
      )}
    </>
  );
}
