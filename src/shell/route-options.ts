import type { NativeStackNavigationOptions } from 'expo-router';

/** These routes follow the system's color scheme. All others are dark. */
export const SYSTEM_SCHEME_ROUTE_NAMES = [
  'settings',
  'help',
  'privacy',
  'licenses',
  'retro-stamp',
  'report',
];

/** `Sheet` animates itself. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

const TASK_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

/** By route name. A route without an entry slides in as the platform's default. */
export const ROUTE_OPTIONS: Record<string, NativeStackNavigationOptions> = {
  preview: { animation: 'fade' },
  sites: SHEET_OPTIONS,
  'custom-line': SHEET_OPTIONS,
  // A modal, because it also opens on top of a sheet.
  plus: { presentation: 'fullScreenModal', animation: 'slide_from_bottom' },
  'retro-stamp': TASK_OPTIONS,
  report: TASK_OPTIONS,
};
