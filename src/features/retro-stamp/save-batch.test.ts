import {
  createBatchFixture,
  GPS_ADDRESS,
  PHOTO_POSITION,
  type BatchFixture,
} from '@test/create-batch-fixture';
import { createPickerFile, createPickerFiles, createUndatedFile } from '@test/picker-files';

let app: BatchFixture;

beforeEach(async () => {
  app = await createBatchFixture();
});

function failRender(renderNumber: number) {
  app.interceptRender(renderNumber, () => {
    throw new Error('Out of memory');
  });
}

async function readSavedYears() {
  return (await app.readSavedPhotos()).map(({ takenAt }) => takenAt?.local.slice(0, 4));
}

it('waits for a pending address', async () => {
  app.gazetteer.latencyMs = 50;
  await app.pickFiles([await createPickerFile({ position: PHOTO_POSITION })]);

  await app.batch.savePhotos();

  expect(await app.readSavedPhotos()).toMatchObject([{ stampRecord: { address: GPS_ADDRESS } }]);
});

it('saves the dated photos and keeps an undated one', async () => {
  await app.pickFiles([await createUndatedFile(), await createPickerFile()]);

  await app.batch.savePhotos();

  expect(await readSavedYears()).toEqual(['2026']);
  expect(app.getPhotoNumbers()).toEqual([1]);
});

describe('saving three photos', () => {
  beforeEach(async () => {
    await app.pickFiles(await createPickerFiles(3));
  });

  it('saves each once if Save is pressed twice', async () => {
    await Promise.all([app.batch.savePhotos(), app.batch.savePhotos()]);

    expect(await readSavedYears()).toEqual(['1901', '1902', '1903']);
  });

  it('continues after a failure and reports its cause', async () => {
    failRender(2);

    await app.batch.savePhotos();

    expect(app.getState().activity).toMatchObject({
      result: { failures: [{ photoNumber: 2, errorCode: 'renderFailed' }] },
    });
    expect(await readSavedYears()).toEqual(['1901', '1903']);
  });

  it('saves only the failed photo on a retry', async () => {
    failRender(2);
    await app.batch.savePhotos();

    await app.batch.savePhotos();

    expect(await readSavedYears()).toEqual(['1901', '1903', '1902']);
    expect(app.getState().savedCount).toBe(3);
  });

  it('prints an edit that follows a failure', async () => {
    app.phone.setState({ libraryAccess: 'denied' });
    await app.batch.savePhotos();
    app.phone.setState({ libraryAccess: 'granted' });

    app.batch.editPhotos(1, { localDateTime: '2020-01-01T00:00:00' });
    await app.batch.savePhotos();

    expect(await readSavedYears()).toEqual(['2020', '1902', '1903']);
  });

  it('finishes the current photo after Cancel and keeps the rest', async () => {
    app.interceptRender(1, app.batch.cancelOperation);

    await app.batch.savePhotos();

    expect(await readSavedYears()).toEqual(['1901']);
    expect(app.getPhotoNumbers()).toEqual([2, 3]);
  });

  it.each([
    ['libraryDenied', { libraryAccess: 'denied' }],
    ['storageFull', { storage: 'libraryFull' }],
    ['storageFull', { storage: 'full' }],
  ] as const)('stops at the first %s, given %j', async (blockingErrorCode, phoneState) => {
    app.phone.setState(phoneState);
    const copyFile = jest.spyOn(app.services.files, 'copyFile');

    await app.batch.savePhotos();

    expect(app.getState().activity).toMatchObject({ result: { blockingErrorCode } });
    expect(copyFile).toHaveBeenCalledTimes(1);
  });

  it('leaves no job for the next launch after a failure', async () => {
    app.phone.setState({ libraryAccess: 'denied' });

    await app.batch.savePhotos();

    expect(app.queue.jobs.getState()).toEqual([]);
  });

  it('leaves no temporary file after saving', async () => {
    await app.batch.savePhotos();
    await app.queue.waitUntilIdle();

    expect(app.listUnstampedFileNames()).toEqual([]);
  });

  it('leaves no temporary file when the batch is discarded during saving', async () => {
    app.interceptRender(2, () => void app.batch.discardPhotos());

    await app.batch.savePhotos();
    await app.queue.waitUntilIdle();

    expect(app.listUnstampedFileNames()).toEqual([]);
  });
});
