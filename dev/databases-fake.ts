import type { Database, SqlJsStatic } from 'sql.js';

import type { DatabaseName, Databases, SqlValue } from '@/services/database';

import type { FakePhone } from './fake-phone';
import { runAsync } from './run-async';

function selectRows(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Record<string, unknown>[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite (sql.js) in memory. */
export function createDatabasesFake(phone: FakePhone, sqlJs: SqlJsStatic): Databases {
  const databases: Record<DatabaseName, Database> = {
    app: new sqlJs.Database(),
    'geocode-cache': new sqlJs.Database(),
  };

  return {
    executeSql: (name, sql, parameters) =>
      runAsync(() => {
        const { database, storage } = phone.getState();
        if (database === 'unreadable') throw new Error(`disk I/O error: name=${name}`);
        const isReadOnly = database === 'readOnly' || storage === 'full';
        databases[name].run(`PRAGMA query_only = ${isReadOnly ? 'ON' : 'OFF'}`);
        return selectRows(databases[name], sql, parameters);
      }),
  };
}
