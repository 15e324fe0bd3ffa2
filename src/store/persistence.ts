import type { Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer } from 'redux-persist';
import type { z } from 'zod';

import type { KeyValueStorage } from '../services/device';

type StoredFields = Record<string, unknown>;

export interface PersistenceOptions<State> {
  /** Each slice has its own storage entry, so a corrupt one cannot affect the others. */
  key: string;
  version: number;
  /** The allow-list of stored fields. A field that fails its schema keeps its initial value. */
  fields: { [Field in keyof State]?: z.ZodType<State[Field]> };
  /** Converts the fields that an older `version` stored. Without it, they are only validated. */
  migrate?: (storedFields: StoredFields, storedVersion: number) => StoredFields;
}

function restoreFields<State>(
  stored: NonNullable<PersistedState>,
  { version, fields, migrate }: PersistenceOptions<State>,
): PersistedState {
  const storedVersion = stored._persist?.version ?? version;
  const storedFields: StoredFields =
    migrate && storedVersion < version ? migrate(stored, storedVersion) : stored;

  const validEntries = Object.entries(fields as Record<string, z.ZodType>).flatMap(
    ([field, schema]) => {
      const result = schema.safeParse(storedFields[field]);
      return result.success ? [[field, result.data]] : [];
    },
  );
  return { ...Object.fromEntries(validEntries), _persist: stored._persist };
}

/**
 * After a failed read the slice starts from its initial state, which must not replace the stored
 * entry: the next launch can still read that.
 */
function blockWritesAfterFailedRead(storage: KeyValueStorage): KeyValueStorage {
  let hasReadFailed = false;
  return {
    getItem: (key) =>
      storage.getItem(key).catch((error: unknown) => {
        hasReadFailed = true;
        throw error;
      }),
    setItem: async (key, value) => (hasReadFailed ? undefined : storage.setItem(key, value)),
    removeItem: (key) => storage.removeItem(key),
  };
}

/** Returns a reducer whose allow-listed fields are saved to `storage` and restored on launch. */
export function persistSlice<State>(
  reducer: Reducer<State>,
  options: PersistenceOptions<State>,
  storage: KeyValueStorage,
) {
  return persistReducer(
    {
      key: options.key,
      version: options.version,
      storage: blockWritesAfterFailedRead(storage),
      whitelist: Object.keys(options.fields),
      // After a timeout, redux-persist would overwrite the stored state with the initial state.
      timeout: 0,
      migrate: async (stored) => stored && restoreFields(stored, options),
    },
    reducer,
  );
}
