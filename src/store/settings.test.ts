import { createTestStore } from '@test/create-test-store';

import { getSettings, updateSettings, type Settings } from './settings';

const DEFAULT_SETTINGS: Settings = {
  format: 'dateAddress',
  customLine: null,
  position: 'br',
  size: 'm',
  color: 'white',
  quality: 'high',
  use24h: true,
  activePresetId: null,
  isStreetAddressEnabled: false,
  isContinuousCaptureEnabled: false,
  hasCompletedLocationStep: false,
};

const CHANGED_SETTINGS: Settings = {
  format: 'date',
  customLine: '4階スラブ "打設前"',
  position: 'tr',
  size: 's',
  color: 'black',
  quality: 'standard',
  use24h: false,
  activePresetId: 'site-1',
  isStreetAddressEnabled: true,
  isContinuousCaptureEnabled: true,
  hasCompletedLocationStep: true,
};

it('has the defaults on first launch', async () => {
  const { store } = await createTestStore();

  expect(getSettings(store)).toEqual(DEFAULT_SETTINGS);
});

it('reads every setting back from SQLite', async () => {
  const { store, reopenStore } = await createTestStore();

  updateSettings(store, CHANGED_SETTINGS);
  await store.flush();

  expect(getSettings(await reopenStore())).toEqual(CHANGED_SETTINGS);
});

it('persists the removal of the custom line', async () => {
  const { store, reopenStore } = await createTestStore();
  updateSettings(store, CHANGED_SETTINGS);

  updateSettings(store, { customLine: null });
  await store.flush();

  expect(getSettings(await reopenStore()).customLine).toBeNull();
});

it.each<[keyof Settings, string | number | boolean]>([
  ['format', 'dateWeather'],
  ['customLine', 7],
  ['position', 'center'],
  ['size', 'XL'],
  ['color', '#FF0000'],
  ['quality', 95],
  ['use24h', 'false'],
  ['activePresetId', true],
  ['isStreetAddressEnabled', 'true'],
  ['isContinuousCaptureEnabled', 1],
  ['hasCompletedLocationStep', 'yes'],
])('replaces only an invalid %s with its default', async (name, invalidValue) => {
  const { store, reopenStore } = await createTestStore();

  updateSettings(store, { ...CHANGED_SETTINGS, [name]: invalidValue });
  await store.flush();

  const expectedSettings = { ...CHANGED_SETTINGS, [name]: DEFAULT_SETTINGS[name] };
  expect(getSettings(await reopenStore())).toEqual(expectedSettings);
});
