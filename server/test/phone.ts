import { randomUUID } from 'node:crypto';
import request from 'supertest';
import type { Account, PullReply, PushReply, Tokens } from '../../shared/contract';
import type { DocumentKind } from '../../shared/records/document';
import { type Change, groupChanges, keyOf, listChanges } from '../../shared/sync/changes';
import type { Mailbox } from './mailbox';

interface Reachable {
  url: string;
  mailbox: Mailbox;
}

export const newEmail = () => `baker-${randomUUID()}@example.com`;

export async function signIn(server: Reachable, email = newEmail()) {
  await request(server.url).post('/auth/code').send({ email }).expect(204);
  const code = server.mailbox.latestCode(email);
  const { body } = await request(server.url).post('/auth/verify').send({ email, code }).expect(200);
  const { account, accessToken, refreshToken } = body;
  return new Phone(server, account, { accessToken, refreshToken });
}

/** One signed-in device. Its async methods expect success; the others return the raw request. */
export class Phone {
  constructor(
    public server: Reachable,
    readonly account: Account,
    public tokens: Tokens,
  ) {}

  call(method: 'get' | 'post' | 'delete', path: string) {
    return request(this.server.url)[method](path).auth(this.tokens.accessToken, { type: 'bearer' });
  }

  get(path: string) {
    return this.call('get', path);
  }

  post(path: string, body?: object) {
    return this.call('post', path).send(body);
  }

  upload(bytes: Buffer, id: string = randomUUID()) {
    return this.call('post', '/media').field('id', id).attach('file', bytes, 'cake.jpg');
  }

  async refresh() {
    this.tokens = (await this.post('/auth/refresh', this.tokens).expect(200)).body;
  }

  async push(changes: object): Promise<PushReply> {
    return (await this.post('/sync/push', { changes }).expect(200)).body;
  }

  async pull(since = 0, epoch?: string): Promise<PullReply> {
    return (await this.get('/sync/pull').query({ since, epoch }).expect(200)).body;
  }

  async pullPages() {
    const pages = [await this.pull()];
    while (pages.at(-1)!.more) pages.push(await this.pull(pages.at(-1)!.cursor));
    return pages;
  }

  async pullAll() {
    const changes = (await this.pullPages()).flatMap(page => listChanges(page.changes));
    return groupChanges(
      new Map<string, Change>(changes.map(change => [keyOf(change), change])).values(),
    );
  }

  async takeNumber(kind: DocumentKind, fields = {}): Promise<string> {
    const body = { documentId: randomUUID(), kind, atLeast: 1, ...fields };
    return (await this.post('/documents/number', body).expect(200)).body.number;
  }
}
