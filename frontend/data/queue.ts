/** Runs jobs one at a time, in the order asked. A failed job does not stop the next. */
export class Queue {
  /** How many jobs it has been given so far. */
  asked = 0;
  private last: Promise<unknown> = Promise.resolve();

  run<T>(job: () => Promise<T>): Promise<T> {
    this.asked++;
    const result = this.last.then(job);
    this.last = result.catch(() => undefined);
    return result;
  }
}
