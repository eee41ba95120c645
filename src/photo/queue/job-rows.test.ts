import type { Row } from 'tinybase/store';

import { createDetails, FIX } from '@test/reliability/captures';
import { createQueueFixture, type QueueFixture } from '@test/reliability/queue-fixture';

import { JOB_TABLE_ID } from './job-rows';

let app: QueueFixture;

beforeEach(async () => {
  app = await createQueueFixture();
});

async function relaunchWithCells(id: string, cells: object) {
  app.setInterceptor(null);
  app.store.data.setPartialRow(JOB_TABLE_ID, id, cells as Row);
  await app.store.flush();
  await app.relaunch();
}

describe('a stored job that is not stamped yet', () => {
  const details = { ...createDetails(0), location: FIX };
  let id: string;

  beforeEach(async () => {
    app.failEffect('write', 'storageFull');
    id = await app.processPhoto(details);
  });

  it.each([
    { sequenceNumber: 'first' },
    { cacheFileName: false },
    { unfinishedRenderCount: 'many' },
    { isStampOmitted: 'yes' },
    { stampedFile: { size: 3 } },
    { stampedFile: { byteCount: 9, size: { width: 4, height: 3 } } },
    { isSaved: true },
  ])('is stamped and saved despite the cell %j', async (cells) => {
    await relaunchWithCells(id, cells);

    expect(app.getJob(id)).toMatchObject({ status: 'saved', details, output: { isStamped: true } });
  });

  it('replaces an invalid style and keeps the other details', async () => {
    const stampOptions = { ...details.stampOptions, color: 'purple' };

    await relaunchWithCells(id, { details: { ...details, stampOptions, quality: 7 } });

    expect(app.getJob(id)).toMatchObject({ status: 'saved', details });
  });

  it('omits an invalid location', async () => {
    await relaunchWithCells(id, { details: { ...details, location: { ...FIX, position: 'N' } } });

    expect(app.getJob(id)?.details?.location).toEqual({ status: 'noFix' });
  });

  it.each([
    ['time', { ...details, takenAt: { local: 'yesterday' } }],
    ['origin', { ...details, origin: 'scanner' }],
    ['details cell', 'text'],
  ])('is listed as recovered if its %s is invalid', async (_name, invalidDetails) => {
    await relaunchWithCells(id, { details: invalidDetails });

    expect(app.getUnsavedJobs()).toMatchObject([{ id, status: 'recovered' }]);
    expect(app.listFilePaths()).toEqual([`sources/${id}.jpg`]);
  });
});

it('saves an existing stamped file even if the details are invalid', async () => {
  app.failEffect('addPhoto', 'libraryWriteFailed');
  const id = await app.processPhoto();

  await relaunchWithCells(id, { details: 'text' });

  expect(app.getLibraryTexts()).toEqual([expect.stringContaining('Site 0')]);
});

it('resumes in shutter order after the clock was set back', async () => {
  app.failEffect('write', 'storageFull');
  await app.processPhoto({ takenAt: createDetails(60).takenAt });
  await app.processPhoto();

  await app.relaunch();

  expect(app.getLibraryIndexes()).toEqual([0, 1]);
});
