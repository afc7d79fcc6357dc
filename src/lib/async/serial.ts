/** Runs jobs one after another. A job that fails rejects its own promise and does not stop the next. */
export function createSerial() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
