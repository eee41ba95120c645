import { screen } from 'expo-router/testing-library';

import { getPresets } from '@/store/presets';
import { launchApp } from '@test/launch-app';
import { pressButton } from '@test/user-actions';

describe('acceptance check 4: free preset limit', () => {
  async function pressAddWithOnePreset() {
    const app = await launchApp({ sites: [{ name: 'Site A' }] });
    await pressButton('Site: Site A');
    await pressButton('Add site');
    return app;
  }

  it('opens the Plus screen', async () => {
    await pressAddWithOnePreset();

    expect(screen.getByRole('heading', { name: 'Get Plus' })).toBeVisible();
  });

  it('creates no second preset', async () => {
    const app = await pressAddWithOnePreset();

    expect(getPresets(await app.readStore())).toMatchObject([{ name: 'Site A' }]);
  });
});
