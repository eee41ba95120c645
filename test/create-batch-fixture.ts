import type { BatchSettings } from '@/features/retro-stamp/batch-photo';
import type { PickerSource } from '@/services/photo-picker';
import { DEFAULT_STAMP_STYLE, type StampFormat } from '@/stamp/stamp-options';
import type { ExportedFile } from '@dev/exported-file';
import { createNodeStampBatch } from '@dev/node/create-node-stamp-batch';

import { createGeocoderFake } from './geocoder-fake';
import { readPhotoMetadata } from './photo-assertions';

export const GPS_ADDRESS = 'Santiago, Chile';
export const PHOTO_POSITION = { lat: -33.4489, lon: -70.6693 };

const teardowns: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const teardown of teardowns.splice(0)) await teardown();
});

export async function createBatchFixture(format: StampFormat = 'dateAddress') {
  const settings: BatchSettings = {
    stampOptions: {
      ...DEFAULT_STAMP_STYLE,
      format,
      use24h: true,
      language: 'en',
      hasWatermark: false,
    },
    quality: 'high',
  };
  const gazetteer = createGeocoderFake(GPS_ADDRESS);
  let pickerFiles: ExportedFile[] = [];
  const selectFiles = () => Promise.resolve(pickerFiles);
  const { close, ...app } = await createNodeStampBatch({ settings, gazetteer, selectFiles });
  const { batch, services } = app;
  teardowns.push(close);

  return {
    ...app,
    gazetteer,
    getState: batch.state.getState,
    getPhotoNumbers: () => batch.state.getState().photos.map(({ photoNumber }) => photoNumber),
    pickFiles: (files: ExportedFile[], source: PickerSource = 'files') => {
      pickerFiles = files;
      return batch.addPhotos(source);
    },
    /** Runs `action` at the start of the given render from now. An error that it throws fails it. */
    interceptRender: (renderNumber: number, action: () => void) => {
      const { executeRender } = services.photoRenderer;
      let renderCount = 0;
      services.photoRenderer.executeRender = (request) => {
        renderCount += 1;
        if (renderCount === renderNumber) action();
        return executeRender(request);
      };
    },
    readSavedPhotos: () =>
      Promise.all(
        services.photoLibrary.photos.getState().map(({ bytes }) => readPhotoMetadata(bytes)),
      ),
    listUnstampedFileNames: () => [
      ...services.files.listFileNames('temporary'),
      ...services.files.listFileNames('sources'),
    ],
  };
}

export type BatchFixture = Awaited<ReturnType<typeof createBatchFixture>>;
