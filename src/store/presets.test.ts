import { createTestStore } from '@test/create-test-store';

import type { AppStore } from './app-store';
import { addPreset, deletePreset, getPresets, updatePreset } from './presets';
import { getSettings } from './settings';

const CREATED_AT = '2027-01-08T00:00:00.000Z';

function addPresets(store: AppStore, ids: string[]) {
  for (const id of ids) {
    addPreset(store, {
      id,
      name: id,
      addressOverride: 'Elm St',
      note: null,
      createdAt: CREATED_AT,
    });
  }
}

async function createStoreWithPresets(ids: string[]) {
  const fixture = await createTestStore();
  addPresets(fixture.store, ids);
  return fixture;
}

function getPresetIds(store: AppStore) {
  return getPresets(store).map(({ id }) => id);
}

it('appends a new preset, also after a deletion', async () => {
  const { store } = await createStoreWithPresets(['c', 'b']);
  deletePreset(store, 'c');

  addPresets(store, ['a']);

  expect(getPresetIds(store)).toEqual(['b', 'a']);
});

it('reuses the parsed preset when another one changes', async () => {
  const { store } = await createStoreWithPresets(['a', 'b']);
  const [firstPreset] = getPresets(store);

  updatePreset(store, 'b', { name: 'Depot' });

  expect(getPresets(store)[0]).toBe(firstPreset);
});

it('reads every field back from SQLite', async () => {
  const { store, reopenStore } = await createStoreWithPresets(['a']);
  const changes = { name: '髙﨑𠮷 <b>A&B</b>', note: '"1"', coordinates: { lat: 35.6, lon: -0.1 } };
  updatePreset(store, 'a', changes);
  await store.flush();

  expect(getPresets(await reopenStore())).toEqual([
    { id: 'a', addressOverride: 'Elm St', createdAt: CREATED_AT, sortOrder: 0, ...changes },
  ]);
});

it('removes an address override that is set to null', async () => {
  const { store } = await createStoreWithPresets(['a']);

  updatePreset(store, 'a', { addressOverride: null });

  expect(getPresets(store)).toMatchObject([{ addressOverride: null }]);
});

it('does not recreate a deleted preset on update', async () => {
  const { store } = await createStoreWithPresets(['a']);
  deletePreset(store, 'a');

  updatePreset(store, 'a', { name: 'A' });

  expect(getPresets(store)).toEqual([]);
});

it('selects None when the active preset is deleted', async () => {
  const { store } = await createStoreWithPresets(['a', 'b']);

  deletePreset(store, 'b');

  expect(getSettings(store).activePresetId).toBeNull();
});

it('keeps the active preset when another is deleted', async () => {
  const { store } = await createStoreWithPresets(['a', 'b']);

  deletePreset(store, 'a');

  expect(getSettings(store).activePresetId).toBe('b');
});

it('replaces an invalid stored field and keeps the others', async () => {
  const { store } = await createStoreWithPresets(['a']);

  store.data.setCell('presets', 'a', 'coordinates', 'invalid');

  expect(getPresets(store)).toMatchObject([{ addressOverride: 'Elm St', coordinates: null }]);
});

it('omits a stored preset without a name', async () => {
  const { store } = await createStoreWithPresets(['a', 'b']);

  store.data.delCell('presets', 'a', 'name');

  expect(getPresetIds(store)).toEqual(['b']);
});
