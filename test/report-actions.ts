import type { ExportedFile } from '@dev/exported-file';

import { launchApp, type LaunchOptions, type TestApp } from './launch-app';
import { createPickerFiles } from './picker-files';
import { enterText, pressButton } from './user-actions';

export async function pickReportPhotos(app: TestApp, files: ExportedFile[]) {
  app.setPickerFiles(files);
  await pressButton(/Choose photos|Add photos/);
}

/** The photos are from consecutive years, starting in 1901. */
export async function launchReport(photoCount: number, options: LaunchOptions = {}) {
  const app = await launchApp({ url: '/report', isPlus: true, ...options });
  await pickReportPhotos(app, await createPickerFiles(photoCount));
  return app;
}

export async function enterCaption(photoNumber: number, caption: string) {
  await pressButton(new RegExp(`^Photo ${photoNumber},`));
  await enterText('Caption', caption);
  await pressButton('Done');
}

export async function selectPhotoAction(photoNumber: number, actionName: string | RegExp) {
  await pressButton(`Options for photo ${photoNumber}`);
  await pressButton(actionName);
}

/** Oldest first. The printer fake writes the HTML instead of a PDF. */
export function getSharedReports({ services }: TestApp) {
  return services.sharing.sharedFiles.getState().map(({ fileName, bytes }) => {
    const html = new TextDecoder().decode(bytes);
    const entryTexts = (html.match(/<article>.*?<\/article>/gs) ?? []).map((article) =>
      article.replace(/(<[^>]+>|\s)+/g, ' ').trim(),
    );
    return { fileName, html, entryTexts };
  });
}
