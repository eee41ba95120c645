import { createTestStore } from '@test/create-test-store';

import { SAVE_RETRY_DELAY_MS } from './persisted-store';
import { getSettings, updateSettings } from './settings';

beforeEach(() => {
  jest.useFakeTimers();
});

it('saves a change without an explicit flush', async () => {
  const { store, reopenStore } = await createTestStore();

  updateSettings(store, { quality: 'light' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getSettings(await reopenStore()).quality).toBe('light');
});

it('rejects with databaseUnreadable when the load fails', async () => {
  const { phone, reopenStore } = await createTestStore();
  phone.setState({ database: 'unreadable' });

  await expect(reopenStore()).rejects.toMatchObject({ code: 'databaseUnreadable' });
});

it('leaves the database unchanged after a failed load', async () => {
  const { databases, reopenStore } = await createTestStore();
  const truncatedJson = '[{"presets":{"a":{"name":"Site A"';
  await databases.executeSql('app', 'UPDATE tinybase SET store = ?', [truncatedJson]);

  await expect(reopenStore()).rejects.toThrow();
  await jest.runAllTimersAsync();

  const rows = await databases.executeSql('app', 'SELECT store FROM tinybase', []);
  expect(rows).toEqual([{ store: truncatedJson }]);
});

describe('while SQLite rejects writes', () => {
  async function createFailingStore() {
    const fixture = await createTestStore();
    fixture.phone.setState({ database: 'readOnly' });
    updateSettings(fixture.store, { quality: 'light' });
    await fixture.store.requestSave();
    return fixture;
  }

  it('rejects flush with databaseSaveFailed', async () => {
    const { store } = await createFailingStore();

    await expect(store.flush()).rejects.toMatchObject({ code: 'databaseSaveFailed' });
  });

  it('reports the failure through saveState', async () => {
    const { store } = await createFailingStore();

    expect(store.saveState.getState().saveError?.code).toBe('databaseSaveFailed');
  });

  it('retries until the change is saved', async () => {
    const { phone, reopenStore } = await createFailingStore();
    await jest.advanceTimersByTimeAsync(3 * SAVE_RETRY_DELAY_MS);

    phone.setState({ database: 'working' });
    await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

    expect(getSettings(await reopenStore()).quality).toBe('light');
  });

  it('clears the failure after a successful retry', async () => {
    const { phone, store } = await createFailingStore();

    phone.setState({ database: 'working' });
    await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

    expect(store.saveState.getState().saveError).toBeNull();
  });
});
