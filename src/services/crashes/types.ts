export type Crashes = {
  /** For errors that nobody expected. It never throws and never waits. */
  report(error: unknown): void;
};

/** Without a DSN nothing is reported. */
export type CrashesConfig = { dsn: string | undefined };
