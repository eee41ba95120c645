import { screen } from 'expo-router/testing-library';

import { launchApp } from '@test/launch-app';
import { enterText, pressButton } from '@test/user-actions';

it('expands a Help topic, which quotes the control’s label', async () => {
  await launchApp({ url: '/help' });

  await pressButton(/Buy or restore Plus/);

  expect(screen.getByText(/tap “Restore purchase” in Settings/)).toBeVisible();
});

describe('Privacy', () => {
  it('says that photos carry the position whatever the stamp format', async () => {
    await launchApp({ url: '/privacy' });

    expect(screen.getByText(/metadata, whatever the stamp format/)).toBeVisible();
  });

  it('names the vendor that receives the position', async () => {
    await launchApp({ url: '/privacy', phone: { vendor: 'google' } });

    expect(screen.getByText(/to Google to look up the address/)).toBeVisible();
  });
});

describe('Licenses', () => {
  it('gives the license and the source of ExifReader', async () => {
    await launchApp({ url: '/licenses' });

    expect(screen.getByText(/Mozilla Public License 2\.0/)).toHaveTextContent(
      /github\.com\/mattiasw\/ExifReader/,
    );
  });

  it('shows the license text of a library', async () => {
    await launchApp({ url: '/licenses' });
    await pressButton(/All libraries/);
    await enterText('Search libraries', 'tinybase');

    await pressButton(/tinybase/);

    expect(screen.getByText(/Copyright \(c\) James Pearce/)).toBeVisible();
  });
});
