import { screen } from 'expo-router/testing-library';

import { AppError } from '@/core/app-error';
import { installAndroidBack } from '@test/android-back';
import { launchApp } from '@test/launch-app';
import { createPickerFiles, createTruncatedFile, createUndatedFile } from '@test/picker-files';
import {
  enterCaption,
  getSharedReports,
  launchReport,
  pickReportPhotos,
  selectPhotoAction,
} from '@test/report-actions';
import { delayRenders, RENDER_DELAY_MS } from '@test/save-faults';
import { advanceTime, enterText, pressButton, pressControl } from '@test/user-actions';

function getListedYears() {
  return screen.getAllByText(/18:05:31/).map(({ props }) => parseInt(String(props.children)));
}

afterEach(() => jest.restoreAllMocks());

it('opens Plus on the free tier', async () => {
  await launchApp({ url: '/report' });

  expect(screen).toHavePathname('/plus');
});

describe('picking', () => {
  it('names an unreadable file and adds the others', async () => {
    const app = await launchReport(0);

    await pickReportPhotos(app, [await createTruncatedFile(), ...(await createPickerFiles(2))]);

    expect(screen.getByText(/truncated\.jpg/)).toBeOnTheScreen();
    await pressButton('Continue');
    expect(getListedYears()).toEqual([1901, 1902]);
  });

  it('skips photos that are already in the report, and says so', async () => {
    const app = await launchReport(2);

    await pickReportPhotos(app, await createPickerFiles(3));

    expect(getListedYears()).toEqual([1901, 1902, 1903]);
    expect(screen.getByText('2 photos were already in the report')).toBeOnTheScreen();
  });

  it('shows the picker’s failure', async () => {
    const { photoPicker } = (await launchReport(0)).services;
    photoPicker.pickPhotos = () => Promise.reject(new AppError('pickerFailed', 'Injected'));

    await pressButton('Choose photos');

    expect(screen.getByText('Couldn’t open those photos')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 1],
    ['Close', 0],
  ])('after %s during the first photo, keeps %d files', async (buttonName, expectedFileCount) => {
    const app = await launchReport(0);
    delayRenders(app);
    await pickReportPhotos(app, await createPickerFiles(3));

    await pressButton(buttonName);
    await advanceTime(3 * RENDER_DELAY_MS);

    expect(app.services.files.listFileNames('temporary')).toHaveLength(expectedFileCount);
  });

  it('stops at 100 photos', async () => {
    await launchReport(101);

    expect(screen.getByText('100 photos · 34 pages · oldest first')).toBeOnTheScreen();
    expect(screen.getByText('A report holds up to 100 photos.')).toBeOnTheScreen();
  });
});

describe('title', () => {
  it('follows the photos', async () => {
    const app = await launchReport(1);

    await pickReportPhotos(app, await createPickerFiles(2));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Photo report 1901/09/14–1902/09/14');
  });

  it('stays as the user typed it', async () => {
    const app = await launchReport(1);
    await enterText('Title', 'Handover');

    await pickReportPhotos(app, await createPickerFiles(2));
    await pickReportPhotos(app, await createPickerFiles(3));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Handover');
  });

  it('prevents sharing while it is too long', async () => {
    const app = await launchReport(1);
    await enterText('Title', 'a'.repeat(81));

    await pressButton('Share PDF');

    expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
    expect(getSharedReports(app)).toEqual([]);
  });
});

it('remembers the author and the layout', async () => {
  const app = await launchReport(1);
  await enterText(/Prepared by/, ' Site office ');
  await pressControl('radio', '6 photos per page');
  await pressControl('radio', 'A4');

  await app.relaunch('/report');
  await pickReportPhotos(app, await createPickerFiles(1));

  expect(screen.getByLabelText(/Prepared by/)).toHaveDisplayValue('Site office');
  expect(screen.getByRole('radio', { name: '6 photos per page' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'A4' })).toBeChecked();
});

it('captions one photo after another', async () => {
  await launchReport(2);
  await enterCaption(2, 'Roof');
  await pressButton(/^Photo 1,/);
  await enterText('Caption', 'Slab');

  await pressButton('Next photo');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: /^Photo 1, Slab/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Photo 2, Roof/ })).toBeOnTheScreen();
});

describe('photo menu', () => {
  it.each([
    ['Move up', [1902, 1901, 1903]],
    ['Move down', [1901, 1903, 1902]],
    [/Remove from report/, [1901, 1903]],
  ])('applies %s', async (actionName, expectedYears) => {
    await launchReport(3);

    await selectPhotoAction(2, actionName);

    expect(getListedYears()).toEqual(expectedYears);
  });

  it('moves a photo to the tapped row, also in the PDF', async () => {
    const app = await launchReport(3);
    await selectPhotoAction(1, 'Move to…');

    await pressButton(/^Move to position 3/);
    await pressButton('Share PDF');

    expect(getSharedReports(app)[0]?.entryTexts.join()).toMatch(/1902.*1903.*1901/);
  });

  it('cancels a move on Android Back', async () => {
    const pressAndroidBack = installAndroidBack();
    await launchReport(3);
    await selectPhotoAction(1, 'Move to…');

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
  });

  it('restores the order by time after a move', async () => {
    await launchReport(2);
    await selectPhotoAction(1, 'Move down');

    await pressButton('Sort oldest first');

    expect(getListedYears()).toEqual([1901, 1902]);
  });

  it('asks before it removes a caption', async () => {
    await launchReport(1);
    await enterCaption(1, 'Slab');

    await selectPhotoAction(1, /Remove from report/);
    await pressButton('Cancel');

    expect(screen.getByText('Slab')).toBeOnTheScreen();
  });
});

it.each([
  ['title', () => enterText('Title', 'Handover')],
  ['caption', () => enterCaption(1, 'Slab')],
  ['order', () => selectPhotoAction(1, 'Move down')],
])('asks before closing with an edited %s', async (_name, editReport) => {
  const app = await launchReport(2);
  await editReport();
  await pickReportPhotos(app, await createPickerFiles(3));

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks before closing with an edited order of undated photos', async () => {
  const file = await createUndatedFile();
  await pickReportPhotos(await launchReport(0), [file, { ...file, fileName: 'other.jpg' }]);
  await selectPhotoAction(1, 'Move down');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
