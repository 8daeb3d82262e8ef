export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface Database {
  /** What another connection attaches it by. */
  path: string;
  /** Runs any number of statements that take no values. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives its rows if it has any. */
  query<Row = never>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  /** Compiles a statement for a later `query`, where the connection keeps them. */
  prepare?(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** The place where this device keeps its databases. */
export interface Disk {
  /** Creates the file if there is none. */
  open(name: string): Promise<Database>;
  /** Keeps a closed file and its journal under another name, and frees the old name. */
  setAside(name: string, newName: string): Promise<void>;
  /** Undoes `setAside`, and deletes what has taken the name since. A browser cannot. */
  putBack?(name: string, newName: string): Promise<void>;
  /** Deletes the files that were set aside from this name. */
  eraseSetAside(name: string): Promise<void>;
}

export const SET_ASIDE = 'set-aside-';

export function isSetAside(file: string, name: string): boolean {
  return file.startsWith(SET_ASIDE) && file.includes(`-${name}`);
}

/** `?,?,?` */
export function marks(count: number): string {
  return Array<string>(count).fill('?').join();
}

/** Many rows to a statement, which is about nine times quicker than one each. */
export function rowsOfMarks(rows: number, columns: number): string {
  return Array<string>(rows)
    .fill(`(${marks(columns)})`)
    .join();
}

const ROWS_PER_STATEMENT = 200;
const BYTES_PER_STATEMENT = 2_000_000;

/** As many as suit one statement: few enough for SQLite, and for the memory. */
export function* chunksOf<T>(items: Iterable<T>, sizeOf: (item: T) => number): Iterable<T[]> {
  let chunk: T[] = [];
  let size = 0;
  for (const item of items) {
    size += sizeOf(item);
    if (chunk.push(item) < ROWS_PER_STATEMENT && size < BYTES_PER_STATEMENT) continue;
    yield chunk;
    chunk = [];
    size = 0;
  }
  if (chunk.length > 0) yield chunk;
}

export async function numberFrom(db: Database, sql: string, values?: SqlValue[]): Promise<number> {
  const [row] = await db.query<Record<string, number | null>>(sql, values);
  return Object.values(row ?? {})[0] ?? 0;
}

export async function transaction<T>(db: Database, work: () => Promise<T>): Promise<T> {
  await db.exec('BEGIN');
  try {
    const result = await work();
    await db.exec('COMMIT');
    return result;
  } catch (error) {
    // After some errors, a full disk among them, SQLite has already rolled back and refuses this.
    await db.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}

// A commit reaches the disk before it is reported. Temporary files stay in memory, as the browser
// has room for only six files. It also pays for each page that it moves, so pages are large.
// Emptying the journal is as safe as deleting it, and spares making a file for every commit.
const PRAGMAS = `
  PRAGMA page_size = 16384; PRAGMA synchronous = FULL; PRAGMA fullfsync = ON;
  PRAGMA temp_store = MEMORY; PRAGMA journal_mode = TRUNCATE`;

/** The connection is closed again if `prepare` throws. */
export async function connect<T>(
  disk: Disk,
  name: string,
  prepare: (db: Database) => Promise<T>,
): Promise<T> {
  const db = await disk.open(name);
  try {
    await db.exec(PRAGMAS);
    return await prepare(db);
  } catch (error) {
    await db.close().catch(() => {});
    throw error;
  }
}

/** Connects for one piece of work. */
export function using<T>(disk: Disk, name: string, work: (db: Database) => Promise<T>): Promise<T> {
  return connect(disk, name, async (db) => {
    const result = await work(db);
    await db.close();
    return result;
  });
}
