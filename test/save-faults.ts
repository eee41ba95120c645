import { AppError } from '@/core/app-error';

import type { TestApp } from './launch-app';

export const RENDER_DELAY_MS = 2000;

export function delayRenders({ services }: TestApp) {
  const { executeRender } = services.photoRenderer;
  services.photoRenderer.executeRender = async (request) => {
    await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
    return executeRender(request);
  };
}

export function failRenders({ services }: TestApp) {
  services.photoRenderer.executeRender = () =>
    Promise.reject(new AppError('renderFailed', 'executeRender failed: out of memory'));
}

/** The camera's file then fits on the disk, but the stamped file does not. */
export function fillStorageDuringNextRender({ services, phone }: TestApp) {
  const { executeRender } = services.photoRenderer;
  services.photoRenderer.executeRender = (request) => {
    services.photoRenderer.executeRender = executeRender;
    phone.setState({ storage: 'full' });
    return executeRender(request);
  };
}
