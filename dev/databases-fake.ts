import type { Database, SqlJsStatic } from 'sql.js';

import type { DatabaseName, Databases, SqlValue } from '@/services/database';

import type { FakePhone } from './fake-phone';
import type { FakeDisk } from './file-storage-fake';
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

const selectRowsReadOnly: typeof selectRows = (database, sql, parameters) => {
  database.run('PRAGMA query_only = ON');
  try {
    return selectRows(database, sql, parameters);
  } finally {
    database.run('PRAGMA query_only = OFF');
  }
};

function getDatabaseUri(name: DatabaseName): string {
  return `file:///app/databases/${name}.db`;
}

/** Real SQLite (sql.js) in memory. If `disk` is given, it is written at the end of each transaction. */
export function createDatabasesFake(
  phone: FakePhone,
  sqlJs: SqlJsStatic,
  disk?: FakeDisk,
): Databases {
  const databases: Record<DatabaseName, Database> = {
    app: new sqlJs.Database(disk?.get(getDatabaseUri('app'))),
    'geocode-cache': new sqlJs.Database(disk?.get(getDatabaseUri('geocode-cache'))),
  };

  return {
    executeSql: (name, sql, parameters) =>
      runAsync(() => {
        const { database, storage } = phone.getState();
        if (database === 'unreadable') throw new Error(`disk I/O error: name=${name}`);
        const isReadOnly = database === 'readOnly' || storage === 'full';
        const execute = isReadOnly ? selectRowsReadOnly : selectRows;
        const rows = execute(databases[name], sql, parameters);
        if (sql === 'END')
          disk?.set(getDatabaseUri(name), new Uint8Array(databases[name].export()));
        return rows;
      }),
  };
}
