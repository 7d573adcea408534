import { createHash } from 'node:crypto';

/** Chance that repeats exactly for the same seed. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number) {}

  /** Both ends included. */
  between(low: number, high: number): number {
    const bytes = createHash('sha256').update(`${this.seed}:${this.throws++}`).digest();
    return low + (bytes.readUIntBE(0, 6) % (high - low + 1));
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  /** Undefined only if there is nothing to choose from. */
  any<Item>(items: readonly Item[]): Item | undefined {
    return items.length === 0 ? undefined : items[this.between(0, items.length - 1)];
  }

  pick<Item>(items: readonly Item[]): Item {
    const item = this.any(items);
    if (item === undefined) throw new Error('Nothing to pick from');
    return item;
  }

  /** Removes one item, and gives it. */
  draw<Item>(items: Item[]): Item | undefined {
    return items.length === 0 ? undefined : items.splice(this.between(0, items.length - 1), 1)[0];
  }
}
