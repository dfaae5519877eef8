const EVERY_MS = 2000;

/** Says how far long work has come, on standard error. */
export async function withProgress<T>(describe: () => string, work: () => Promise<T>): Promise<T> {
  const timer = setInterval(() => console.error(describe()), EVERY_MS);
  try {
    return await work();
  } finally {
    clearInterval(timer);
  }
}
