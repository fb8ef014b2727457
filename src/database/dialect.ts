import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';

type SqlValue = string | number | null;

/** Executes one statement and resolves to its rows, keyed by column name. */
export type ExecuteSql = (sql: string, parameters: SqlValue[]) => Promise<unknown[]>;

/** The dialect returns rows only: use `returning()`, not `insertId` or affected-row counts. */
export function createDialect(executeSql: ExecuteSql): Dialect {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: (await executeSql(sql, parameters as SqlValue[])) as Row[],
    }),
    streamQuery: () => {
      throw new Error('streamQuery is not supported; use keyset paging');
    },
  };
  return {
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createDriver: () => ({
      init: async () => {},
      destroy: async () => {},
      acquireConnection: async () => connection,
      releaseConnection: async () => {},
      beginTransaction: async () => {
        await executeSql('BEGIN IMMEDIATE', []);
      },
      commitTransaction: async () => {
        await executeSql('COMMIT', []);
      },
      rollbackTransaction: async () => {
        // A full disk rolls back by itself. The savepoint reopens a transaction in that case, so
        // that ROLLBACK cannot fail and hide the original error.
        await executeSql('SAVEPOINT beforeRollback', []);
        await executeSql('ROLLBACK', []);
      },
    }),
  };
}
