import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { getPhotoUri, type SaveJob } from '@/photo/queue/save-job';
import { useServices } from '@/services/services';

interface JobImageProps extends Omit<ImageProps, 'source'> {
  job: SaveJob;
  /** By default, the photo is decoded at the size of the view. */
  isFullSize?: boolean;
}

/** Bypasses the image cache, which would keep a copy after the photo is saved or discarded. */
export function JobImage({ job, isFullSize = false, ...imageProps }: JobImageProps): ReactNode {
  const { files } = useServices();
  return (
    <Image
      source={files.getImageSource(getPhotoUri(job))}
      cachePolicy="none"
      allowDownscaling={!isFullSize}
      // Without it, iOS decodes the full-size photo before it scales it down.
      enforceEarlyResizing={!isFullSize}
      {...imageProps}
    />
  );
}
