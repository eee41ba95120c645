import { defineScreenshots } from './define-screenshots';

defineScreenshots([
  { name: 'first-launch-camera', url: '/?cameraPermission=undetermined', hasVariants: true },
  { name: 'first-launch-camera-denied', url: '/?cameraPermission=denied' },
  { name: 'first-launch-location', url: '/?locationAccess=undetermined', hasVariants: true },
]);
