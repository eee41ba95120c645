import { screen } from 'expo-router/testing-library';

import { getSettings } from '@/store/settings';
import { launchApp, type TestApp } from '@test/launch-app';
import { enterText, pressButton, pressControl } from '@test/user-actions';

const FIELD_LABEL = 'Text on the stamp';

function launchSheet(customLine: string | null = null) {
  return launchApp({ url: '/custom-line', isPlus: true, settings: { customLine } });
}

async function submitLine(line: string) {
  await enterText(FIELD_LABEL, line);
  await pressButton('Done');
}

async function readCustomLine(app: TestApp) {
  return getSettings(await app.readStore()).customLine;
}

it('gives a free user the Plus screen', async () => {
  await launchApp({ url: '/custom-line' });

  expect(screen).toHavePathname('/plus');
});

it('returns to Settings, which shows the new line', async () => {
  await launchApp({ url: '/settings', isPlus: true });
  await pressButton(/Custom line/);

  await submitLine('Level 3');

  expect(screen.getByRole('button', { name: /Custom line/ })).toHaveTextContent(/Level 3/);
});

it('stamps a recent line with one tap, also after a relaunch', async () => {
  const app = await launchSheet();
  await submitLine('Before');
  await pressButton('Custom line');
  await submitLine('After');
  await app.relaunch('/custom-line');

  await pressControl('radio', 'Before');

  expect(screen.getByTestId('stamp-overlay')).toHaveAccessibleName(/, Before$/);
});

it('removes a recent line from the list', async () => {
  await launchSheet();
  await submitLine('Befroe');
  await pressButton('Custom line');
  await submitLine('Before');
  await pressButton('Custom line');

  await pressButton('Remove “Befroe” from recent lines');

  expect(screen.getByRole('radio')).toHaveTextContent(/^Before/);
});

it('removes the line with Clear and Done', async () => {
  const app = await launchSheet('Level 3');

  await pressButton('Clear');
  await pressButton('Done');

  expect(await readCustomLine(app)).toBeNull();
});

it('refuses a line over 40 characters', async () => {
  const app = await launchSheet('Level 3');

  await submitLine('層'.repeat(41));

  expect(screen.getByText('Use 40 characters or fewer.')).toBeVisible();
  expect(await readCustomLine(app)).toBe('Level 3');
});

it('asks before it discards typed text', async () => {
  await launchSheet();
  await enterText(FIELD_LABEL, 'Level 4');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
});
