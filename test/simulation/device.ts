import type { Backend } from '../support/backend';
import { TestPhone } from '../support/phone';
import type { Dice } from './dice';
import { Line, untilIdle } from './line';

/** A phone whose ids, network and disk are in the simulation's hands. */
export class Device extends TestPhone {
  readonly line = new Line(() => !this.isKilled);
  isDiskFull = false;
  /** How many more storage writes or removals succeed before the app is killed. */
  writesToLive = Infinity;

  constructor(
    readonly name: string,
    private readonly backend: Backend,
    dice: Dice,
  ) {
    super(backend.clock);
    this.services.ids.random = dice.id;
    this.storage.beforeWrite = () => {
      this.writesToLive -= 1;
      if (this.isKilled || this.isDiskFull) throw new Error('Not written');
    };
  }

  /** From then until `restart`, nothing that the app does reaches the disk or the network. */
  get isKilled() {
    return this.writesToLive < 0;
  }

  override restart() {
    this.line.abandon();
    this.writesToLive = Infinity;
    super.restart();
  }

  /** Starts a round, which goes on as the line carries it. */
  async beginSync() {
    if (this.state.session.account) void this.sync();
    else void this.signIn(this.line.through(await this.backend.connect(this.files)));
    await untilIdle();
  }

  async syncToEnd() {
    await this.beginSync();
    await this.line.carryAll();
  }
}
