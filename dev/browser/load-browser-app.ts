import type { CanvasKit } from 'canvaskit-wasm';
import type { ComponentType } from 'react';
import type { InitSqlJsStatic } from 'sql.js';

import { consumeUrlParameters } from './url-parameters';

// Defined by the scripts in public/index.html.
declare const CanvasKitInit: () => Promise<CanvasKit>;
declare const initSqlJs: InitSqlJsStatic;

export async function loadBrowserApp(): Promise<ComponentType> {
  // At import time, expo-router reads the URL and Skia's web build reads globalThis.CanvasKit.
  const parameters = consumeUrlParameters();
  const [canvasKit, sqlJs] = await Promise.all([
    CanvasKitInit(),
    initSqlJs({ locateFile: (fileName) => `/vendor/${fileName}` }),
  ]);
  Object.assign(globalThis, { CanvasKit: canvasKit });

  const { createBrowserApp } = await import('./browser-app');
  return createBrowserApp(sqlJs, parameters);
}
