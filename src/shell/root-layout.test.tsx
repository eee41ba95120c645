import { screen } from 'expo-router/testing-library';

import { getPresets } from '@/store/presets';
import type { FakeServices } from '@dev/create-fake-services';
import { launchApp } from '@test/launch-app';
import { delayRenders, RENDER_DELAY_MS } from '@test/save-faults';
import { advanceTime, pressButton, pressControl } from '@test/user-actions';

describe('unreadable stored data', () => {
  const options = { sites: [{ name: 'Site A' }], phone: { database: 'unreadable' as const } };

  it('shows its own screen', async () => {
    await launchApp(options);

    expect(screen.getByRole('heading', { name: 'Couldn’t open your data' })).toBeVisible();
  });

  it('is intact after a successful Retry', async () => {
    const app = await launchApp(options);
    await app.updatePhone({ database: 'working' });

    await pressButton('Retry');

    expect(getPresets(await app.readStore())).toMatchObject([{ name: 'Site A' }]);
  });
});

it('reports a change that cannot be stored', async () => {
  const app = await launchApp({ url: '/settings' });
  await app.updatePhone({ database: 'readOnly' });
  expect(screen.queryByText(/Your changes aren’t saved yet/)).toBeNull();

  await pressControl('radio', /Standard/);

  expect(screen.getByText(/Your changes aren’t saved yet/)).toBeOnTheScreen();
});

describe('unexpected error', () => {
  function throwInjectedError(): never {
    throw new Error('Injected failure');
  }

  function getErrorHeading() {
    return screen.getByRole('heading', { name: 'Something went wrong' });
  }

  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  describe('in a route', () => {
    async function openFailingPreview() {
      const app = await launchApp();
      app.services.ads.renderBanner = throwInjectedError;
      delayRenders(app);
      await pressButton('Shutter');
      await advanceTime(RENDER_DELAY_MS);
      expect(getErrorHeading()).toBeVisible();
      return app;
    }

    it('does not interrupt the save', async () => {
      const app = await openFailingPreview();

      expect(app.getLibraryPhotos()).toHaveLength(1);
    });

    it('leads back to the camera', async () => {
      await openFailingPreview();

      await pressButton('Back to camera');

      expect(screen.getByRole('button', { name: 'Shutter' })).toBeVisible();
    });
  });

  it.each<[string, (services: FakeServices) => jest.SpyInstance]>([
    ['Capture', ({ clock }) => jest.spyOn(clock, 'getNowMs')],
    ['a root provider', ({ purchases }) => jest.spyOn(purchases, 'subscribe')],
  ])('in %s is reset by "Back to camera"', async (_name, spyOnMethod) => {
    let failingMethod: jest.SpyInstance | undefined;
    await launchApp({
      prepare: (services) => {
        failingMethod = spyOnMethod(services).mockImplementation(throwInjectedError);
      },
    });
    expect(getErrorHeading()).toBeVisible();
    failingMethod?.mockRestore();

    await pressButton('Back to camera');

    expect(screen.getByRole('button', { name: 'Shutter' })).toBeVisible();
  });
});

it('leads from an unknown route to the camera', async () => {
  await launchApp({ url: '/unknown' });

  await pressButton('Back to camera');

  expect(screen).toHavePathname('/');
});

it('follows a change of the system language without a restart', async () => {
  const app = await launchApp({ url: '/unknown' });

  await app.updatePhone({ language: 'ja-JP' });

  expect(screen.getByRole('button', { name: 'カメラに戻る' })).toBeVisible();
});
