import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseName, Databases } from '@/services/database';

export function createDatabases(): Databases {
  const connections = new Map<DatabaseName, Promise<SQLiteDatabase>>();

  async function getConnection(name: DatabaseName): Promise<SQLiteDatabase> {
    const connection = connections.get(name) ?? openDatabaseAsync(`${name}.db`);
    connections.set(name, connection);
    try {
      return await connection;
    } catch (error) {
      connections.delete(name);
      throw error;
    }
  }

  return {
    executeSql: async (name, sql, parameters) => {
      const connection = await getConnection(name);
      return connection.getAllAsync<Record<string, unknown>>(sql, parameters);
    },
  };
}
