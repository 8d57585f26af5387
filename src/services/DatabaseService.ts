export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs statements separated by semicolons. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement, and returns each row as an array of column values. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

export interface DatabaseService {
  /** Opens the app's SQLite file. Rejects with `database-locked` if another instance holds it. */
  openConnection(): Promise<SqlConnection>;
}
