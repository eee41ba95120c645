export { RootErrorScreen as ErrorBoundary, RootLayout as default } from '@/shell/root-layout';

/** A deep link opens on top of Capture, so that Back leads to the camera. */
export const unstable_settings = { anchor: 'index' };
