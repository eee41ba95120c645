import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickerSource } from '@/services/photo-picker';
import { useServices } from '@/services/services';
import { ActionSheet } from '@/ui/action-sheet';

interface PickerSourceSheetProps {
  onSelect: (source: PickerSource) => void;
  onClose: () => void;
}

export function PickerSourceSheet({ onSelect, onClose }: PickerSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isGpsRemovedByLibraryPicker } = useServices().photoPicker;
  return (
    <ActionSheet
      title={t('retroStamp.addPhotos')}
      onClose={onClose}
      actions={[
        {
          icon: 'image-multiple-outline',
          label: t('retroStamp.choosePhotos'),
          onPress: () => onSelect('photoLibrary'),
        },
        {
          icon: 'folder-outline',
          label: t('retroStamp.chooseFiles'),
          description: isGpsRemovedByLibraryPicker ? t('retroStamp.filesKeepGps') : undefined,
          onPress: () => onSelect('files'),
        },
      ]}
    />
  );
}
