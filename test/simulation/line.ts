import { setImmediate } from 'node:timers/promises';
import { UnreachableError } from '../../services/api';
import type { Connection } from '../support/connection';

interface Call {
  reachServer(): Promise<unknown>;
  /** Set once the server has dealt with the request. */
  answer?: Promise<unknown>;
  /** Null once nobody is waiting for the answer. */
  tellPhone: ((answer: Promise<unknown>) => void) | null;
}

/** Lets the app run until it is waiting for the network again. */
export const untilIdle = () => setImmediate();

/** One phone's network. A request, and then its answer, moves only when the simulation carries it. */
export class Line {
  calls: Call[] = [];

  constructor(private readonly isUp: () => boolean) {}

  through({ sync, media, ...session }: Connection): Connection {
    return {
      ...session,
      sync: {
        push: this.held(sync.push),
        pull: this.held(sync.pull),
        takeNumber: this.held(sync.takeNumber),
      },
      media: {
        ...media,
        upload: this.held(media.upload),
        isStored: id => this.held(media.isStored)(id).catch(() => false),
      },
    };
  }

  /** Takes a request to the server, or its answer to the phone. */
  async carry(call = this.calls[0]) {
    if (!call) return;
    if (call.answer) return this.end(call, call.answer);
    call.answer = call.reachServer();
    await Promise.allSettled([call.answer]);
  }

  async carryAll() {
    for (let legs = 0; this.calls.length > 0; legs++) {
      if (legs > 1_000) throw new Error('The queue drains: a phone never stops calling');
      await this.carry();
    }
  }

  /** Loses each request or answer that is on its way. */
  async cut(error: Error = new UnreachableError('Lost')) {
    for (const call of this.calls.splice(0)) call.tellPhone?.(Promise.reject(error));
    await untilIdle();
  }

  /** The phone stops waiting, but its requests may still arrive, even after later ones. */
  async timeOut() {
    this.calls.forEach(call => call.tellPhone?.(Promise.reject(new UnreachableError('Too slow'))));
    this.abandon();
    await untilIdle();
  }

  abandon() {
    this.calls.forEach(call => (call.tellPhone = null));
    this.calls = this.calls.filter(call => !call.answer);
  }

  private async end(call: Call, answer: Promise<unknown>) {
    this.calls = this.calls.filter(other => other !== call);
    call.tellPhone?.(answer);
    await untilIdle();
  }

  private held<Args extends unknown[], Reply>(send: (...args: Args) => Promise<Reply>) {
    return (...args: Args) =>
      new Promise<unknown>((tellPhone, fail) => {
        if (this.isUp()) this.calls.push({ reachServer: () => send(...args), tellPhone });
        else fail(new UnreachableError('The app has been killed'));
      }) as Promise<Reply>;
  }
}
