// The fixtures hold what a released version stored. They must never change.
import { screen } from 'expo-router/testing-library';

import type { DatabaseName } from '@/services/database';
import { getEntitlement } from '@/store/entitlement';
import { getPresets } from '@/store/presets';
import { getRecentCustomLines } from '@/store/recent-custom-lines';
import { getSavedCount } from '@/store/saved-count';
import { getSettings } from '@/store/settings';
import type { FakeServices } from '@dev/create-fake-services';

import { getLiveStamp } from '../capture-actions';
import { createTestStore } from '../create-test-store';
import { launchApp } from '../launch-app';
import { readPhotoMetadata } from '../photo-assertions';
import { createJpegFixture } from '../photo-fixtures';
import { createPickerFiles } from '../picker-files';
import { pressButton } from '../user-actions';
import appContent from './format-1/app.json';
import geocodeCacheContent from './format-1/geocode-cache.json';

async function writeDatabase(
  { databases }: Pick<FakeServices, 'databases'>,
  name: DatabaseName,
  content: unknown,
) {
  const createTable = 'CREATE TABLE IF NOT EXISTS tinybase (_id PRIMARY KEY, store)';
  await databases.executeSql(name, createTable, []);
  await databases.executeSql(name, "REPLACE INTO tinybase VALUES ('_', ?)", [
    JSON.stringify(content),
  ]);
}

async function openFixtureStore() {
  const fixture = await createTestStore();
  await writeDatabase(fixture, 'app', appContent);
  return fixture.reopenStore();
}

function launchOffline(url = '/') {
  return launchApp({
    url,
    phone: { store: 'unreachable', network: 'offline' },
    prepare: async (services) => {
      await writeDatabase(services, 'app', appContent);
      await writeDatabase(services, 'geocode-cache', geocodeCacheContent);
      const sourceUri = services.files.getUri('sources', 'IMG_20270107_081244_120_3fa85f64.jpg');
      await services.files.writeBytes(sourceUri, await createJpegFixture());
    },
  });
}

describe('data of format version 1', () => {
  it('keeps the settings', async () => {
    expect(getSettings(await openFixtureStore())).toMatchObject({
      format: 'dateAddressGps',
      customLine: '4階スラブ',
      position: 'tl',
      size: 'l',
      color: 'yellow',
      quality: 'standard',
      use24h: false,
      activePresetId: '5b0c1c1e-7a52-4c0e-9d55-0d1f6f1a0002',
      isStreetAddressEnabled: true,
      isContinuousCaptureEnabled: true,
      hasCompletedLocationStep: true,
    });
  });

  it('keeps the presets', async () => {
    expect(getPresets(await openFixtureStore())).toMatchObject([
      {
        name: 'North Depot',
        addressOverride: '88 N Columbia Blvd',
        note: 'Gate 2',
        coordinates: null,
      },
      { name: '丸の内タワー', coordinates: { lat: 35.68123, lon: 139.76712 } },
    ]);
  });

  it('keeps the entitlement', async () => {
    expect(getEntitlement(await openFixtureStore())).toMatchObject({
      isPlus: true,
      transactionId: '2000000123456789',
    });
  });

  it('keeps savedCount', async () => {
    expect(getSavedCount(await openFixtureStore())).toBe(17);
  });

  it('keeps the recent custom lines', async () => {
    expect(getRecentCustomLines(await openFixtureStore())).toEqual(['4階スラブ', '配筋検査']);
  });

  it('keeps the report settings', async () => {
    const app = await launchOffline('/report');
    app.setPickerFiles(await createPickerFiles(1));

    await pressButton('Choose photos');

    expect(screen.getByLabelText('Prepared by (optional)')).toHaveDisplayValue('Site office');
    expect(screen.getByRole('radio', { name: '6 photos per page' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'A4' })).toBeChecked();
  });

  it('keeps the cached street addresses', async () => {
    await launchOffline();

    expect(getLiveStamp()).toHaveAccessibleName(/1104 NW 10th Ave/);
  });

  it('keeps the answer to the wrong-site prompt', async () => {
    await launchOffline();

    expect(screen.queryByRole('button', { name: 'Move site here' })).toBeNull();
  });

  it('saves an unsaved photo with its original time and text', async () => {
    const app = await launchOffline();

    expect(await readPhotoMetadata(app.getLastPhotoBytes())).toMatchObject({
      takenAt: { local: '2027-01-07T08:12:44', utcOffsetMinutes: 540 },
      stampRecord: {
        siteName: '丸の内タワー',
        address: '東京都中央区付近',
        customLine: '配筋検査',
      },
    });
  });
});

it('refuses data of a later format version', async () => {
  const fixture = await createTestStore();
  await writeDatabase(fixture, 'app', [{}, { schemaVersion: 2 }]);

  await expect(fixture.reopenStore()).rejects.toMatchObject({ code: 'databaseUnreadable' });
});
