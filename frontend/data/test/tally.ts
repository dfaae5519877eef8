/** Counts what happened, to show that the checks had something to check. */
export class Tally {
  readonly counts: Record<string, number> = {};

  add(what: string, count = 1) {
    this.counts[what] = (this.counts[what] ?? 0) + count;
  }

  addAll(counts: Record<string, number>) {
    for (const [what, count] of Object.entries(counts)) this.add(what, count);
  }

  toString() {
    const lines = Object.entries(this.counts).map(([what, count]) => `${what}: ${count}`);
    return lines.sort().join('\n');
  }
}
