/** How often the shifts reached each thing, since one that saves nothing proves nothing. */
export class Tally {
  readonly counts: Record<string, number> = {};

  add(name: string, count = 1): void {
    this.counts[name] = (this.counts[name] ?? 0) + count;
  }

  shortOf(least: Record<string, number>, shifts: number): string[] {
    return Object.entries(least).flatMap(([name, each]) => {
      const count = this.counts[name] ?? 0;
      return count < each * shifts ? `${name}: ${count}, not ${each * shifts}` : [];
    });
  }
}
