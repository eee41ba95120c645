import { useEffect, useState } from 'react';

import { useEffectiveSettings, useStampOptions } from '@/entitlement/use-tier';
import { useLocationService } from '@/location/use-location';
import { useSaveQueue } from '@/photo/queue/use-save-queue';
import { useServices } from '@/services/services';

import type { BatchState } from './batch-state';
import { createStampBatch, type StampBatch } from './stamp-batch';

export interface BatchProps {
  batch: StampBatch;
  state: BatchState;
}

/** Returns a batch with the settings at mount. Its files are deleted when the caller unmounts. */
export function useStampBatch(): StampBatch {
  const services = useServices();
  const queue = useSaveQueue();
  const { resolveAddress } = useLocationService();
  const stampOptions = useStampOptions();
  const { quality } = useEffectiveSettings();
  const [batch] = useState(() =>
    createStampBatch({ services, queue, resolveAddress, settings: { stampOptions, quality } }),
  );
  useEffect(() => () => void batch.discardPhotos(), [batch]);
  return batch;
}
