import { createCipheriv, createHash } from 'node:crypto';
import { v4 as uuid } from 'uuid';

const ZEROS = Buffer.alloc(16);

/** The only source of chance in a run, so that a seed always plays out the same way. */
export class Dice {
  private readonly stream;

  constructor(seed: number) {
    const key = createHash('sha256').update(String(seed)).digest();
    this.stream = createCipheriv('aes-256-ctr', key, ZEROS);
  }

  /** Both ends included. */
  between(least: number, most: number) {
    return least + (this.bytes().readUIntBE(0, 6) % (most - least + 1));
  }

  oneIn(times: number) {
    return this.between(1, times) === 1;
  }

  /** Undefined from an empty list. */
  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.between(0, Math.max(0, items.length - 1))];
  }

  id = () => uuid({ random: this.bytes() });

  private bytes() {
    return this.stream.update(ZEROS);
  }
}
