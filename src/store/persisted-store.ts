import { createCustomSqlitePersister, Persists, type Persister } from 'tinybase/persisters';
import { createStore, type Store } from 'tinybase/store';
import { createStore as createObservable, type StoreApi } from 'zustand/vanilla';

import { AppError } from '@/core/app-error';
import type { DatabaseName, Databases, SqlValue } from '@/services/database';

export const SAVE_RETRY_DELAY_MS = 5000;

/** tinybase reports a database without content, as on first launch, with this error. */
const EMPTY_DATABASE_MESSAGE = 'tinybase:1:null';

interface SaveState {
  /** The error of the last save, or null if it succeeded. */
  saveError: AppError | null;
}

/** A tinybase store that saves each change to SQLite and retries a failed save. */
export interface PersistedStore {
  data: Store;
  saveState: StoreApi<SaveState>;
  /** Resolves once all earlier changes are in SQLite. Rejects with `databaseSaveFailed`. */
  flush: () => Promise<void>;
  /** Like `flush`, but reports a failure through `saveState` only. */
  requestSave: () => Promise<void>;
  /** Stops the automatic saves and retries. */
  close: () => void;
}

function createPersister(
  data: Store,
  databases: Databases,
  name: DatabaseName,
  onError: (error: unknown) => void,
): Persister {
  // This app is the database's only writer, so the persister needs no change listener.
  const doNothing = (): void => undefined;
  return createCustomSqlitePersister(
    data,
    { mode: 'json' },
    (sql, parameters = []) => databases.executeSql(name, sql, parameters as SqlValue[]),
    /* addChangeListener */ doNothing,
    /* delChangeListener */ doNothing,
    /* onSqlCommand */ undefined,
    onError,
    /* destroy */ doNothing,
    Persists.StoreOnly,
    /* The key of tinybase's operation queue. */ data,
  );
}

function isEmptyDatabaseError(error: unknown): boolean {
  return error instanceof Error && error.message === EMPTY_DATABASE_MESSAGE;
}

/**
 * Rejects with `databaseUnreadable` if the load fails. Nothing is saved then, because saving the
 * empty store would erase the user's data.
 */
export async function openPersistedStore(
  databases: Databases,
  name: DatabaseName,
): Promise<PersistedStore> {
  const data = createStore();
  // tinybase's load() and save() always resolve, and pass their errors to a callback.
  const errors: unknown[] = [];
  const persister = createPersister(data, databases, name, (error) => errors.push(error));

  await persister.load();
  const loadError = errors.pop();
  if (loadError !== undefined && !isEmptyDatabaseError(loadError)) {
    await persister.destroy();
    throw new AppError('databaseUnreadable', `load failed: name=${name}`, { cause: loadError });
  }

  return startAutoSave(data, async () => {
    await persister.save();
    const cause = errors.pop();
    return cause === undefined
      ? null
      : new AppError('databaseSaveFailed', `save failed: name=${name}`, { cause });
  });
}

/** tinybase's own autosave neither retries nor tells the caller when a change is durable. */
function startAutoSave(data: Store, saveData: () => Promise<AppError | null>): PersistedStore {
  const saveState = createObservable<SaveState>(() => ({ saveError: null }));
  let hasUnsavedChanges = false;
  let isClosed = false;
  let lastSave = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveChanges(): Promise<void> {
    if (!hasUnsavedChanges) return;
    clearTimeout(retryTimer);
    hasUnsavedChanges = false;
    const saveError = await saveData();
    if (saveError !== null) {
      hasUnsavedChanges = true;
      if (!isClosed) retryTimer = setTimeout(() => void requestSave(), SAVE_RETRY_DELAY_MS);
    }
    saveState.setState({ saveError });
  }

  function requestSave(): Promise<void> {
    lastSave = lastSave.then(saveChanges);
    return lastSave;
  }

  async function flush(): Promise<void> {
    await requestSave();
    const { saveError } = saveState.getState();
    if (saveError !== null) throw saveError;
  }

  function recordChange(): void {
    hasUnsavedChanges = true;
    if (!isClosed) void requestSave();
  }

  function close(): void {
    isClosed = true;
    clearTimeout(retryTimer);
  }

  data.addTablesListener(recordChange);
  data.addValuesListener(recordChange);
  return { data, saveState, flush, requestSave, close };
}
