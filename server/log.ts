/** The message and the code only: an error's other fields may hold a request's address, headers or row values. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown error';
  const { code } = (error.cause ?? error) as { code?: unknown };
  return typeof code === 'string' && !error.message.includes(code) ? `${error.message} (${code})` : error.message;
}

export function logProblem(where: string, error: unknown): void {
  console.error(`${new Date().toISOString()} ${where}: ${describeError(error)}`);
}
