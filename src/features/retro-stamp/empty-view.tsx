import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BATCH_PHOTO_COUNT } from '@/photo/import/import-photos';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/error-notice';
import { MessageView } from '@/ui/message-view';
import { Footer } from '@/ui/screen';
import { Text } from '@/ui/text';

import type { BatchProps } from './use-stamp-batch';

export function EmptyView({ batch, state }: BatchProps): ReactNode {
  const { t } = useTranslation();
  const { isGpsRemovedByLibraryPicker } = useServices().photoPicker;
  return (
    <>
      <MessageView
        icon="image-multiple-outline"
        title={t('retroStamp.emptyTitle')}
        body={t('retroStamp.emptyBody', { maxCount: MAX_BATCH_PHOTO_COUNT })}
      >
        {state.pickerErrorCode !== null && <ErrorNotice code={state.pickerErrorCode} />}
      </MessageView>
      <Footer>
        {isGpsRemovedByLibraryPicker && (
          <Text variant="caption" color="muted" isCentered>
            {t('retroStamp.filesKeepGps')}
          </Text>
        )}
        <Button
          variant="secondary"
          icon="folder-outline"
          label={t('retroStamp.chooseFiles')}
          onPress={() => void batch.addPhotos('files')}
        />
        <Button
          icon="image-multiple-outline"
          label={t('retroStamp.choosePhotos')}
          isBusy={state.activity.status === 'picking'}
          onPress={() => void batch.addPhotos('photoLibrary')}
        />
      </Footer>
    </>
  );
}
