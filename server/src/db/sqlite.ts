import Sqlite from 'better-sqlite3';
import { CompiledQuery, FunctionNode, SqliteAdapter, SqliteDialect, ValueNode } from 'kysely';
import type { DialectAdapter, SqliteDatabase, SqliteStatement } from 'kysely';
import { quoted, type Batch, type Driver } from './database';

const KEPT_STATEMENTS = 300;
/** Large enough that a customer's index beats a utility's, small enough that a utility's beats a full scan. */
const SHARE_OF_ROWS = 0.01;

/** As a query's only parameter, makes its statement run once for each row. */
class EachRow {
  constructor(readonly batch: Batch) {}

  run(statement: Sqlite.Statement): { changes: number; lastInsertRowid: number } {
    const { rows, columns, utilityId } = this.batch;
    let changes = 0;
    for (const row of rows)
      changes += statement.run(
        utilityId,
        columns.map((column) => row[column]),
      ).changes;
    return { changes, lastInsertRowid: 0 };
  }
}

/** Kysely prepares every query afresh, which costs more than running most of them. */
function withKeptStatements(sqlite: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, SqliteStatement>();
  function prepare(sql: string): SqliteStatement {
    const statement = sqlite.prepare(sql);
    return {
      reader: statement.reader,
      all: (values) => statement.all(values),
      run: (values) => (values[0] instanceof EachRow ? values[0].run(statement) : statement.run(values)),
      iterate: (values) => statement.iterate(values),
    };
  }
  return {
    close: () => sqlite.close(),
    prepare(sql) {
      if (kept.size >= KEPT_STATEMENTS) kept.clear();
      const statement = kept.get(sql) ?? prepare(sql);
      kept.set(sql, statement);
      return statement;
    },
  };
}

/** SQLite can roll back a change of schema, though Kysely does not count on it. */
class TransactionalSchemaAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new TransactionalSchemaAdapter();
  }
}

export function sqliteDriver(file: string): Driver {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma('temp_store = MEMORY');
  return {
    name: 'sqlite',
    chunkSize: 250,
    dialect: new Dialect({ database: withKeptStatements(sqlite) }),
    adaptSchema: (script) => script,
    unselective: (condition) =>
      FunctionNode.create('likelihood', [condition, ValueNode.createImmediate(SHARE_OF_ROWS)]),
    insertBatch(batch) {
      const { table, columns, conflict } = batch;
      const values = `?${', ?'.repeat(columns.length)}`;
      const sql = `insert into "${table}" ("utilityId", ${quoted(columns)}) values (${values}) ${conflict}`;
      return CompiledQuery.raw(sql, [new EachRow(batch)]);
    },
  };
}
