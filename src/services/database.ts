export type DatabaseName = 'app' | 'geocode-cache';

export type SqlValue = string | number | null;

/** One SQLite file per name, opened at its first statement. A failed open is tried again. */
export interface Databases {
  executeSql: (
    name: DatabaseName,
    sql: string,
    parameters: SqlValue[],
  ) => Promise<Record<string, unknown>[]>;
}
