import { NodeCryptography } from '../../tools/node/node-cryptography';

/** A linear congruential generator, for the latencies and the ids of one run. */
export class SeededRandom extends NodeCryptography {
  constructor(private state: number) {
    super();
  }

  /** From 0 to `limit` - 1. */
  getInteger(limit: number): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((this.state / 2 ** 32) * limit);
  }

  override getRandomBytes(byteCount: number): Uint8Array {
    return Uint8Array.from({ length: byteCount }, () => this.getInteger(256));
  }
}
