import { screen } from 'expo-router/testing-library';

import { AppError } from '@/core/app-error';

import { launchApp, type TestApp } from '../launch-app';
import { enterCaption, getSharedReports, launchReport, pickReportPhotos } from '../report-actions';
import { advanceTime, enterText, pressButton, pressControl } from '../user-actions';

const PRINT_DURATION_MS = 5000;

async function takePhoto() {
  await pressButton('Shutter');
  await advanceTime(2000);
  await pressButton('Back to camera');
}

async function shareLibraryPhotos(app: TestApp) {
  await pressButton('Photo report');
  await pickReportPhotos(app, [...app.getLibraryPhotos()].reverse());
  await pressButton('Share PDF');
  return getSharedReports(app)[0];
}

function delayPrinting({ services: { pdfPrinter } }: TestApp) {
  const { printToPdf } = pdfPrinter;
  pdfPrinter.printToPdf = async (html, pageSizePt) => {
    await new Promise((resolve) => setTimeout(resolve, PRINT_DURATION_MS));
    return printToPdf(html, pageSizePt);
  };
}

describe('photos shot in the app', () => {
  it('come back oldest first, each with its site and line', async () => {
    const app = await launchApp({
      isPlus: true,
      sites: [{ name: 'North Depot' }, { name: 'Clinic', addressOverride: '1420 SW Alder St' }],
      settings: { customLine: 'Rebar' },
    });
    await takePhoto();
    await pressButton(/^Site:/);
    await pressControl('radio', /Clinic/);
    await pressButton('Custom line');
    await enterText('Text on the stamp', 'Formwork');
    await pressButton('Done');
    await takePhoto();

    const report = await shareLibraryPhotos(app);

    expect(report?.entryTexts).toEqual([
      expect.stringMatching(
        /^1 Taken 2027\/01\/08 16:42:07 Site North Depot Address Portland, Oregon Note Rebar$/,
      ),
      expect.stringMatching(
        /^2 Taken 2027\/01\/08 \S+ Site Clinic Address 1420 SW Alder St Note Formwork$/,
      ),
    ]);
  });

  it('keep markup in a site name as text', async () => {
    const app = await launchApp({ isPlus: true, sites: [{ name: '<b>A&B</b> "1"' }] });
    await takePhoto();

    const report = await shareLibraryPhotos(app);

    expect(report?.html).toContain('<dd>&lt;b&gt;A&amp;B&lt;/b&gt; &quot;1&quot;</dd>');
    expect(report?.html).not.toContain('<b>');
  });
});

describe('sharing', () => {
  it.each([
    ['en-US', { width: 612, height: 792 }],
    ['en-GB', { width: 595, height: 842 }],
  ])('prints on the paper of the region of %s', async (language, expectedSizePt) => {
    const app = await launchReport(1, { phone: { language } });
    const printToPdf = jest.spyOn(app.services.pdfPrinter, 'printToPdf');

    await pressButton('Share PDF');

    expect(printToPdf).toHaveBeenCalledWith(expect.any(String), expectedSizePt);
  });

  it('shows progress until the PDF is ready', async () => {
    delayPrinting(await launchReport(2));

    await pressButton('Share PDF');
    expect(screen.getByRole('progressbar', { name: 'Creating the PDF…' })).toBeOnTheScreen();
    await advanceTime(PRINT_DURATION_MS);

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('holds the wake lock until the PDF is created', async () => {
    const app = await launchReport(1);
    delayPrinting(app);

    await pressButton('Share PDF');
    expect(app.services.wakeLock.isHeld()).toBe(true);

    await advanceTime(PRINT_DURATION_MS);
    expect(app.services.wakeLock.isHeld()).toBe(false);
  });

  it.each(['Cancel', 'Close'])('shares nothing after %s', async (buttonName) => {
    const app = await launchReport(1);
    delayPrinting(app);
    await pressButton('Share PDF');

    await pressButton(buttonName);
    await advanceTime(PRINT_DURATION_MS);

    expect(getSharedReports(app)).toEqual([]);
  });

  it('shares once if it is restarted while the cancelled print still runs', async () => {
    const app = await launchReport(1);
    delayPrinting(app);
    await pressButton('Share PDF');
    await pressButton('Cancel');

    await pressButton('Share PDF');
    await advanceTime(PRINT_DURATION_MS);

    expect(getSharedReports(app)).toHaveLength(1);
  });

  it('keeps the typed text for Retry after a failure', async () => {
    const app = await launchReport(1);
    await enterText('Title', 'Handover');
    await enterCaption(1, 'Front door');
    await app.updatePhone({ storage: 'full' });
    await pressButton('Share PDF');
    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();

    await app.updatePhone({ storage: 'available' });
    await pressButton('Retry');

    expect(getSharedReports(app)).toMatchObject([
      { fileName: 'Handover.pdf', entryTexts: [expect.stringContaining('Front door')] },
    ]);
  });

  it('names the photo whose image the OS has deleted', async () => {
    const { files } = (await launchReport(2)).services;
    files.deleteFile(files.getUri('temporary', files.listFileNames('temporary')[1] ?? ''));

    await pressButton('Share PDF');

    expect(screen.getByText('Couldn’t put photo 2 in the PDF')).toBeOnTheScreen();
  });

  it('says so if the share sheet does not open', async () => {
    const app = await launchReport(1);
    app.services.sharing.shareFile = () => Promise.reject(new AppError('shareFailed', 'Injected'));

    await pressButton('Share PDF');

    expect(screen.getByText('Couldn’t open sharing')).toBeOnTheScreen();
  });

  it('leaves only the PDF, for its share target, after the screen closes', async () => {
    const app = await launchReport(1);
    await pressButton('Share PDF');

    await pressButton('Close');

    expect(app.services.files.listFileNames('temporary')).toEqual(['Photo report 1901-09-14.pdf']);
  });
});
