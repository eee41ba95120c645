import { screen } from 'expo-router/testing-library';

import type { ExportedFile } from '@dev/exported-file';

import { launchApp, type LaunchOptions } from './launch-app';
import { pressButton } from './user-actions';

/** Launches the Stamp photos screen with Plus and picks `files` from the library. */
export async function openRetroStamp(files: ExportedFile[], options: LaunchOptions = {}) {
  const app = await launchApp({ url: '/retro-stamp', isPlus: true, ...options });
  app.setPickerFiles(files);
  await pressButton('Choose photos');
  return app;
}

/** Returns the lines of the visible stamp, joined by commas. */
export function getPreviewedStamp(): unknown {
  return screen.getByTestId('stamp-overlay').props.accessibilityLabel;
}
