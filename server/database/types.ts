export type Session = {
  query<Row extends object>(sql: string, values?: unknown[]): Promise<Row[]>;
};

export type Transaction = Session & {
  /** Several statements, without values. */
  script(sql: string): Promise<unknown>;
};

export type Database = Session & {
  transaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};
