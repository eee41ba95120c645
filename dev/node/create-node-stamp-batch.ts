import type { BatchSettings } from '@/features/retro-stamp/batch-photo';
import { createStampBatch, type StampBatch } from '@/features/retro-stamp/stamp-batch';

import { createFakePhone, type FakePhone } from '../fake-phone';
import { createNodeServices, type NodeEnvironment } from './create-node-services';
import { startNodeRuntime, type NodeRuntime } from './start-node-runtime';

interface NodeStampBatchOptions extends NodeEnvironment {
  settings: BatchSettings;
}

interface NodeStampBatch extends NodeRuntime {
  batch: StampBatch;
  phone: FakePhone;
}

/** Runs the batch of the Stamp photos screen in Node, on the real save queue and fake hardware. */
export async function createNodeStampBatch({
  settings,
  ...environment
}: NodeStampBatchOptions): Promise<NodeStampBatch> {
  const phone = createFakePhone();
  const runtime = await startNodeRuntime(await createNodeServices(phone, environment));
  return { ...runtime, batch: createStampBatch({ ...runtime, settings }), phone };
}
