import { shareAsync, type SharingOptions } from 'expo-sharing';

import { AppError } from '@/core/app-error';
import type { SharedFileType, Sharing } from '@/services/sharing';

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  jpeg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export const sharing: Sharing = {
  shareFile: async (uri, fileType) => {
    try {
      await shareAsync(uri, SHARING_OPTIONS[fileType]);
    } catch (cause) {
      throw new AppError('shareFailed', `shareFile failed: uri=${uri}`, { cause });
    }
  },
};
