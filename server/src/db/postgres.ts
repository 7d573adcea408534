import { CompiledQuery, PostgresDialect } from 'kysely';
import pg from 'pg';
import { quoted, type Driver } from './database';

export function postgresDriver(connectionString: string, onError: (error: Error) => void): Driver {
  // Amounts, counts and sums arrive as text by default. All of ours fit a JavaScript number exactly.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A lost connection with no listener would end the process. The query that was using it fails as well.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return {
    name: 'postgres',
    chunkSize: 800,
    dialect: new PostgresDialect({ pool }),
    // Text then sorts byte by byte, as in SQLite, whatever the server's locale.
    adaptSchema: (script) => script.replace(/ text\b(?! text)/g, ' text collate "C"'),
    unselective: (condition) => condition,
    insertBatch: ({ table, columns, rows, utilityId, conflict }) =>
      CompiledQuery.raw(
        `insert into "${table}" ("utilityId", ${quoted(columns)})
         select $1, ${quoted(columns)} from json_populate_recordset(null::"${table}", $2) ${conflict}`,
        [utilityId, JSON.stringify(rows)],
      ),
  };
}
