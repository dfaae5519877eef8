import { hash } from 'node:crypto';

/** The same seed gives the same choices and ids. */
export class Random {
  private draws = 0;

  constructor(private readonly seed: number) {}

  readonly uuid = () =>
    hash('md5', `${this.seed} ${this.draws++}`).replace(
      /(.{8})(.{4}).(.{3}).(.{3})/,
      '$1-$2-4$3-8$4-',
    );

  fraction() {
    return parseInt(this.uuid().slice(0, 8), 16) / 2 ** 32;
  }

  below(limit: number) {
    return Math.floor(this.fraction() * limit);
  }

  pick<T>(items: readonly T[]) {
    return items[this.below(items.length)];
  }

  /** Each choice starts with its weight. */
  weighted<T extends readonly [number, ...unknown[]]>(choices: T[]) {
    let left = this.fraction() * choices.reduce((sum, [weight]) => sum + weight, 0);
    return choices.find(([weight]) => (left -= weight) < 0);
  }
}
