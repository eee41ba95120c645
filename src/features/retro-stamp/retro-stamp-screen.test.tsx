import { screen } from 'expo-router/testing-library';

import { GAZETTEER_ADDRESS, launchApp } from '@test/launch-app';
import { readPhotoMetadata } from '@test/photo-assertions';
import { createJpegClaimingSize } from '@test/photo-fixtures';
import {
  createPickerFile,
  createPickerFiles,
  createTruncatedFile,
  createUndatedFile,
} from '@test/picker-files';
import { getPreviewedStamp, openRetroStamp } from '@test/retro-stamp-actions';
import { delayRenders, failRenders, RENDER_DELAY_MS } from '@test/save-faults';
import { advanceTime, enterText, pressButton, pressControl } from '@test/user-actions';

const POSITION = { lat: 45.53012, lon: -122.68145 };
const SITES = [{ name: 'Site B', addressOverride: '88 N Columbia Blvd' }];

async function submitFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
  await pressButton('Done');
}

it('sends a free user to Plus', async () => {
  await launchApp({ url: '/retro-stamp' });

  expect(screen).toHavePathname('/plus');
});

it('names the cause for each file that it cannot open', async () => {
  const bytes = await createJpegClaimingSize({ width: 16320, height: 12240 });

  await openRetroStamp([await createTruncatedFile(), { fileName: 'large.jpg', bytes }]);

  expect(screen.getByText('This photo is damaged or incomplete')).toBeOnTheScreen();
  expect(screen.getByText('This photo has too many pixels')).toBeOnTheScreen();
});

describe('editing', () => {
  it("starts without the camera's site and custom line", async () => {
    const options = { sites: SITES, settings: { customLine: 'Today' } };
    await openRetroStamp([await createPickerFile()], options);

    expect(getPreviewedStamp()).toBe('2026/09/14 18:05:31');
  });

  it('applies a site to all photos', async () => {
    await openRetroStamp(await createPickerFiles(2), { sites: SITES });

    await pressButton(/Site$/);
    await pressControl('radio', /Site B/);
    await pressControl('switch', 'Apply to all 2 photos');
    await pressButton('Done');
    await pressControl('radio', 'Photo 2');

    expect(getPreviewedStamp()).toBe('Site B, 1902/09/14 18:05:31, 88 N Columbia Blvd');
  });

  it('applies a custom line to the selected photo only by default', async () => {
    await openRetroStamp(await createPickerFiles(2));

    await pressButton(/Custom line/);
    await submitFields({ 'Text to print': 'Before pour' });
    await pressControl('radio', 'Photo 2');

    expect(getPreviewedStamp()).toBe('1902/09/14 18:05:31');
  });

  it('shows the next photo after one is left out', async () => {
    await openRetroStamp(await createPickerFiles(3));
    await pressControl('radio', 'Photo 2');

    await pressButton('Leave this photo out');

    expect(getPreviewedStamp()).toBe('1903/09/14 18:05:31');
  });

  it('asks before it leaves out a photo with typed text', async () => {
    await openRetroStamp(await createPickerFiles(2));
    await pressButton(/Custom line/);
    await submitFields({ 'Text to print': 'Before pour' });

    await pressButton('Leave this photo out');
    await pressButton('Discard');

    expect(getPreviewedStamp()).toBe('1902/09/14 18:05:31');
  });

  it('leads from the footer to the date of an undated photo', async () => {
    await openRetroStamp([await createPickerFile(), await createUndatedFile()]);

    await pressButton('1 photo needs a date to be saved');
    await submitFields({ Year: '２０２５', Month: '3', Day: '4', Hour: '5', Minute: '6' });

    expect(getPreviewedStamp()).toBe('2025/03/04 05:06:00');
    expect(screen.getByRole('button', { name: 'Save 2 new photos' })).toBeEnabled();
  });

  it('explains an impossible date until another field resolves it', async () => {
    await openRetroStamp([await createPickerFile()]);
    await pressButton(/Date and time/);

    await submitFields({ Day: '31' });
    expect(screen.getByText('Not a day in that month')).toBeOnTheScreen();

    await enterText('Month', '10');
    expect(screen.queryByText('Not a day in that month')).toBeNull();
  });

  it("restores the photo's own date", async () => {
    await openRetroStamp([await createPickerFile()]);
    await pressButton(/Date and time/);
    await submitFields({ Year: '2020' });

    await pressButton(/edited by you/);
    await pressButton('Use the photo’s own date');

    expect(screen.getByText('Date and time · from the photo')).toBeOnTheScreen();
  });

  it("offers the file picker where Android's photo picker removed the GPS", async () => {
    const app = await openRetroStamp([await createPickerFile()], { phone: { vendor: 'google' } });

    app.setPickerFiles([await createPickerFile({ position: POSITION })]);
    await pressButton('Choose from files');

    expect(getPreviewedStamp()).toContain(GAZETTEER_ADDRESS);
    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });

  it('warns about a photo that this app has stamped', async () => {
    const app = await openRetroStamp([await createPickerFile()]);
    await pressButton('Save 1 new photo');
    await pressButton('Stamp more photos');

    app.setPickerFiles(app.getLibraryPhotos());
    await pressButton('Choose photos');

    expect(screen.getByText('This photo already has a stamp')).toBeOnTheScreen();
  });

  it('states the limit at 100 photos, and mounts only a few of their thumbnails', async () => {
    await openRetroStamp(await createPickerFiles(100));

    expect(screen.getByText('100 photos is the limit')).toBeOnTheScreen();
    expect(screen.getAllByRole('radio').length).toBeLessThan(20);
  });

  it('states the limit if it cut the selection, although fewer photos were added', async () => {
    const emptyFiles = Array.from({ length: 100 }, () => ({
      fileName: 'empty.jpg',
      bytes: new Uint8Array(),
    }));
    await openRetroStamp([await createPickerFile(), ...emptyFiles]);

    await pressButton('Continue');

    expect(screen.getByText('100 photos is the limit')).toBeOnTheScreen();
  });

  it('promises no fallback address with the date-only format', async () => {
    await openRetroStamp([await createPickerFile()], { settings: { format: 'date' } });

    await pressButton(/Type an address/);

    expect(screen.queryByText(/Leave it empty/)).toBeNull();
  });
});

describe('saving', () => {
  it('is unavailable until the address is shown', async () => {
    const app = await openRetroStamp([]);
    app.services.gazetteer.latencyMs = 1000;
    app.setPickerFiles([await createPickerFile({ position: POSITION })]);

    await pressButton('Choose photos');
    expect(screen.queryByRole('button', { name: 'Save 1 new photo' })).toBeNull();

    await advanceTime(1000);
    expect(screen.getByRole('button', { name: 'Save 1 new photo' })).toBeEnabled();
  });

  it('holds the wake lock until the batch ends', async () => {
    const app = await openRetroStamp(await createPickerFiles(1));
    delayRenders(app);

    await pressButton('Save 1 new photo');
    expect(app.services.wakeLock.isHeld()).toBe(true);

    await advanceTime(RENDER_DELAY_MS);
    expect(app.services.wakeLock.isHeld()).toBe(false);
  });

  it('keeps the unsaved photos editable after Cancel', async () => {
    const app = await openRetroStamp(await createPickerFiles(3));
    delayRenders(app);
    await pressButton('Save 3 new photos');

    await pressButton('Cancel');
    await advanceTime(RENDER_DELAY_MS);
    await pressButton('Back to the unsaved photos');

    expect(app.getLibraryPhotos()).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Save 2 new photos' })).toBeEnabled();
  });

  it('names each failure and its cause in the result', async () => {
    const app = await openRetroStamp([
      ...(await createPickerFiles(1)),
      await createTruncatedFile(),
    ]);
    await pressButton('Continue');
    failRenders(app);

    await pressButton('Save 1 new photo');

    expect(screen.root).toHaveTextContent(/Photo 1 · image:0Couldn’t stamp this photo/);
    expect(screen.root).toHaveTextContent(/Photo 2 · truncated.jpgThis photo is damaged/);
  });

  it('offers no Retry for a file that the OS removed from the cache', async () => {
    const { files } = (await openRetroStamp([await createPickerFile()])).services;
    for (const fileName of files.listFileNames('temporary')) {
      files.deleteFile(files.getUri('temporary', fileName));
    }

    await pressButton('Save 1 new photo');

    expect(screen.getByText('The photo’s file is gone')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('recovers from denied library access through Settings and Retry', async () => {
    const options = { phone: { libraryAccess: 'denied' } } as const;
    const app = await openRetroStamp([await createPickerFile()], options);
    await pressButton('Save 1 new photo');

    await pressButton('Open Settings');
    await app.updatePhoneInBackground({ libraryAccess: 'granted' });
    await pressButton('Retry');

    expect(app.services.system.openedSettingsPages).toEqual(['app']);
    expect(app.getLibraryPhotos()).toHaveLength(1);
  });

  it('prints typed text literally', async () => {
    const app = await openRetroStamp([await createPickerFile()]);
    await pressButton(/Type an address/);
    await submitFields({ 'Address to print': '1420 SW Alder St' });
    await pressButton(/Custom line/);
    await submitFields({ 'Text to print': '<b>A&B</b> "1"' });

    await pressButton('Save 1 new photo');

    expect((await readPhotoMetadata(app.getLastPhotoBytes())).stampRecord).toMatchObject({
      address: '1420 SW Alder St',
      customLine: '<b>A&B</b> "1"',
    });
  });

  it('uses the stored quality', async () => {
    const file = await createPickerFile({ size: { width: 4096, height: 200 } });
    const app = await openRetroStamp([file], { settings: { quality: 'light' } });

    await pressButton('Save 1 new photo');

    expect((await readPhotoMetadata(app.getLastPhotoBytes())).size.width).toBe(2048);
  });
});

it('asks before leaving with edits, then deletes the temporary files', async () => {
  const app = await openRetroStamp([await createPickerFile()]);
  await pressButton(/Type an address/);
  await submitFields({ 'Address to print': 'Gate 2' });

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen).toHavePathname('/');
  expect(app.services.files.listFileNames('temporary')).toEqual([]);
});
