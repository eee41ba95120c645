import { screen } from 'expo-router/testing-library';

import { getPresets } from '@/store/presets';
import { launchApp } from '@test/launch-app';
import { pressButton } from '@test/user-actions';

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
