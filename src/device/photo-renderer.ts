import { Skia } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { renderPhoto } from '@/photo/render-photo';
import type { PhotoRenderer } from '@/services/photo-renderer';

// In module scope, because garbage collection of a runtime during a call crashes the app.
const runtime = createWorkletRuntime({ name: 'photo' });

export const photoRenderer: PhotoRenderer = {
  executeRender: (request) => runOnRuntimeAsync(runtime, renderPhoto, Skia, request),
};
