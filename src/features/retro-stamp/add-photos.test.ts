import { AppError } from '@/core/app-error';
import { createBatchFixture, PHOTO_POSITION, type BatchFixture } from '@test/create-batch-fixture';
import { decodePhoto, getCornerColors } from '@test/photo-assertions';
import { CORNER_COLORS } from '@test/photo-fixtures';
import { createPickerFile, createPickerFiles, createTruncatedFile } from '@test/picker-files';

import { getSelectedPhoto } from './batch-state';

let app: BatchFixture;

beforeEach(async () => {
  app = await createBatchFixture();
});

describe('adding photos', () => {
  it('writes a reduced, upright thumbnail', async () => {
    const size = { width: 1600, height: 1200 };
    await app.pickFiles([await createPickerFile({ size, exifOrientation: 6 })]);

    const thumbnailUri = app.getState().photos[0]?.thumbnail.uri ?? '';
    const thumbnail = await decodePhoto(await app.services.files.readBytes(thumbnailUri));
    expect(thumbnail.size).toEqual({ width: 900, height: 1200 });
    expect(getCornerColors(thumbnail)).toEqual(CORNER_COLORS);
  });

  it('continues after an unreadable file', async () => {
    await app.pickFiles([await createTruncatedFile(), await createPickerFile()]);

    expect(app.getPhotoNumbers()).toEqual([2]);
    expect(app.getState().loadFailures).toEqual([
      { photoNumber: 1, fileName: 'truncated.jpg', errorCode: 'photoDamaged' },
    ]);
  });

  it('selects the first photo of a later pick', async () => {
    const files = await createPickerFiles(4);
    await app.pickFiles(files.slice(0, 2));
    await app.pickFiles(files.slice(2));

    expect(getSelectedPhoto(app.getState())?.photoNumber).toBe(3);
  });

  it('counts earlier picks towards the limit of 100', async () => {
    const files = await createPickerFiles(102);
    await app.pickFiles(files.slice(0, 2), 'photoLibrary');
    await app.pickFiles(files.slice(2));

    expect(app.getState().photos).toHaveLength(100);
  });

  it('keeps the photos that were loaded before Cancel', async () => {
    app.interceptRender(2, app.batch.cancelOperation);

    await app.pickFiles(await createPickerFiles(4));

    expect(app.getPhotoNumbers()).toEqual([1, 2]);
  });

  it('keeps the batch when the picker fails', async () => {
    await app.pickFiles(await createPickerFiles(1));
    app.services.photoPicker.pickPhotos = () =>
      Promise.reject(new AppError('pickerFailed', 'pickPhotos failed'));

    await app.batch.addPhotos('photoLibrary');

    expect(app.getState()).toMatchObject({ pickerErrorCode: 'pickerFailed', photos: [{}] });
  });
});

describe('picking a photo again', () => {
  it('adds its position and keeps its edits', async () => {
    await app.pickFiles([await createPickerFile({}, '1000012.jpg')]);
    app.batch.editPhotos(1, { customLine: 'Gate 2' });

    await app.pickFiles([await createPickerFile({ position: PHOTO_POSITION }, 'image:12')]);

    expect(app.getState().photos).toMatchObject([
      { photoNumber: 1, info: { position: PHOTO_POSITION }, edits: { customLine: 'Gate 2' } },
    ]);
  });

  it('adds its position although the batch is full', async () => {
    await app.pickFiles(
      [await createPickerFile(), ...(await createPickerFiles(99))],
      'photoLibrary',
    );

    await app.pickFiles([await createPickerFile({ position: PHOTO_POSITION })]);

    expect(app.getState().photos[0]?.info.position).toMatchObject(PHOTO_POSITION);
  });

  it('does not lose its position', async () => {
    await app.pickFiles([await createPickerFile({ position: PHOTO_POSITION })]);

    await app.pickFiles([await createPickerFile()]);

    expect(app.getState().photos).toMatchObject([{ info: { position: PHOTO_POSITION } }]);
  });

  it('replaces a copy that the OS removed from the cache', async () => {
    const file = await createPickerFile({ position: PHOTO_POSITION });
    await app.pickFiles([file]);
    app.services.files.deleteFile(app.getState().photos[0]?.uri ?? '');

    await app.pickFiles([file]);
    await app.batch.savePhotos();

    expect(await app.readSavedPhotos()).toHaveLength(1);
  });

  it('is not confused with another photo from the same second', async () => {
    const otherFile = await createPickerFile({
      draw: (canvas) => canvas.clear(Float32Array.of(0, 0, 0, 1)),
    });

    await app.pickFiles([await createPickerFile(), otherFile]);

    expect(app.getPhotoNumbers()).toEqual([1, 2]);
  });
});

describe('temporary files', () => {
  it('are deleted for an unreadable file', async () => {
    await app.pickFiles([await createTruncatedFile()]);

    expect(app.listUnstampedFileNames()).toEqual([]);
  });

  it('are deleted for a removed photo that was picked twice', async () => {
    await app.pickFiles([await createPickerFile(), await createPickerFile()]);

    app.batch.removePhoto(1);

    expect(app.listUnstampedFileNames()).toEqual([]);
  });

  it('are deleted when the batch is discarded while the picker is open', async () => {
    void app.pickFiles(await createPickerFiles(2));

    await app.batch.discardPhotos();

    expect(app.listUnstampedFileNames()).toEqual([]);
  });

  it('are deleted when the batch is discarded during loading', async () => {
    let discarding = Promise.resolve();
    app.interceptRender(2, () => {
      discarding = app.batch.discardPhotos();
    });

    await app.pickFiles(await createPickerFiles(3));
    await discarding;

    expect(app.listUnstampedFileNames()).toEqual([]);
  });
});
