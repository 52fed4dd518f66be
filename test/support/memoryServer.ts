import { RefusedError, type SyncApi } from '../../services/api';
import type { Files } from '../../services/files';
import { isReadOnly, subscriptionAt, TRIAL_DAYS } from '../../shared/account/access';
import type { Account, ErrorCode, SubscriptionStatus } from '../../shared/contract';
import { documentNumber, placeInSequence } from '../../shared/documents/numbering';
import { LIMITS } from '../../shared/limits';
import type { Changes } from '../../shared/records/tables';
import { groupChanges, keyOf, listChanges, type Change } from '../../shared/sync/changes';
import { checkPush } from '../../shared/sync/checkPush';
import { isClockAhead } from '../../shared/sync/clockAhead';
import { judge, LOCKED_REASON } from '../../shared/sync/judge';
import { DAY_MS, toInstant } from '../../shared/time/days';
import type { Connection } from './connection';
import { aBusiness } from './records';
import { memoryFiles } from './standIns';

const overTheWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

/** One account's sync server, in memory. It makes the same checks as the real one. */
export class MemoryServer {
  readonly businessId: string;
  plan: { subscriptionStatus: SubscriptionStatus; trialEndsAt: string };
  isDeleted = false;
  pageSize = 5_000;
  photos = new Map<string, Uint8Array>();
  private rows = new Map<string, Change & { sequence: number }>();
  private numbers = new Map<string, { kind: string; number: string }>();
  private head = 0;
  private epoch = '1';
  /** By letter: whether another device has synced since this one signed in. */
  private hasCompany = new Map<string, boolean>();

  constructor(
    private readonly now: () => number,
    business = aBusiness({ name: '', hourlyRate: '0', updatedAt: toInstant(0) }),
  ) {
    this.businessId = business.id;
    this.plan = {
      subscriptionStatus: 'trial',
      trialEndsAt: toInstant(now() + TRIAL_DAYS * DAY_MS),
    };
    this.seed({ businesses: [business] });
  }

  /** Everything that the server holds. */
  get records() {
    return groupChanges(this.rows.values());
  }

  seed(changes: Changes) {
    const { accepted, rejected } = checkPush(changes, this.businessId);
    if (rejected[0]) throw new Error(`Bad seed in ${rejected[0].table}: ${rejected[0].reason}`);
    listChanges(accepted).forEach(change => this.store(change));
  }

  /** Gives back the function that restores this backup. */
  backUp() {
    const [rows, numbers, head] = [new Map(this.rows), new Map(this.numbers), this.head];
    const photos = new Map(this.photos);
    return () => {
      this.photos = new Map(photos);
      [this.rows, this.numbers, this.head] = [new Map(rows), new Map(numbers), head];
      this.epoch = String(Number(this.epoch) + 1);
    };
  }

  /** Signs one more device in. Its uploads are read from `files`. */
  connect(files: Files = memoryFiles()): Connection {
    const letter = String.fromCharCode(65 + (this.hasCompany.size % 26));
    this.hasCompany.set(letter, false);
    const synced = () => {
      this.hasCompany.forEach((_, other) => other !== letter && this.hasCompany.set(other, true));
      return this.envelope(letter);
    };
    const answering =
      <Request, Reply>(work: (request: Request) => Reply) =>
      async (request: Request) => {
        if (this.isDeleted) this.refuse(410, 'account_deleted');
        return overTheWire(work(overTheWire(request)));
      };
    return {
      ...this.envelope(letter),
      sync: {
        push: answering(({ changes }) => ({ ...this.push(changes), ...synced() })),
        pull: answering(({ since, epoch }) => ({
          ...this.pull(since, epoch),
          ...synced(),
        })),
        takeNumber: answering(request => ({ number: this.takeNumber(request) })),
      },
      media: {
        upload: async (id, fileName) => {
          this.refuseIfExpired();
          if (!this.photos.has(id)) this.photos.set(id, await files.read(fileName));
        },
        isStored: async id => this.photos.has(id),
        download: async id => this.photos.get(id) ?? this.refuse(404, 'not_found'),
      },
    };
  }

  private push(changes: Changes) {
    this.refuseIfExpired();
    if (listChanges(changes).length > LIMITS.pushRecords) this.refuse(413, 'too_large');
    const { accepted, rejected } = checkPush(changes, this.businessId);
    if (isClockAhead(accepted, toInstant(this.now()))) this.refuse(409, 'clock_ahead');

    const current: Change[] = [];
    for (const change of listChanges(accepted)) {
      const stored = this.rows.get(keyOf(change));
      const verdict = judge(change.record, stored?.record);
      if (verdict === 'wins') this.store(change);
      else current.push(stored!);
      if (verdict === 'locked') {
        rejected.push({ table: change.table, id: change.record.id, reason: LOCKED_REASON });
      }
    }
    return { current: groupChanges(current), rejected };
  }

  private pull(since: number, epoch?: string) {
    const { head } = this;
    if (epoch && epoch !== this.epoch) return { changes: {}, cursor: 0, more: true, head };
    const page = [...this.rows.values()]
      .filter(row => row.sequence > since)
      .slice(0, this.pageSize);
    const cursor = page.at(-1)?.sequence ?? head;
    return { changes: groupChanges(page), cursor, more: cursor < head, head };
  }

  private takeNumber({ documentId, kind, atLeast }: Parameters<SyncApi['takeNumber']>[0]) {
    this.refuseIfExpired();
    if (!this.numbers.has(documentId)) {
      const taken = [...this.numbers.values(), ...(this.records.documents ?? [])]
        .filter(document => document.kind === kind)
        .map(({ number }) => placeInSequence(number));
      const place = Math.max(atLeast, Math.max(0, ...taken) + 1);
      this.numbers.set(documentId, { kind, number: documentNumber(kind, place) });
    }
    return this.numbers.get(documentId)!.number;
  }

  private store(change: Change) {
    this.rows.delete(keyOf(change));
    this.rows.set(keyOf(change), { ...change, sequence: ++this.head });
  }

  private envelope(deviceLetter: string) {
    const serverTime = toInstant(this.now());
    const account: Account = {
      businessId: this.businessId,
      ownerId: this.businessId,
      email: 'baker@example.com',
      bookingSlug: 'bakery',
      bookingUrl: 'https://crumbcoat.example/b/bakery',
      trialEndsAt: this.plan.trialEndsAt,
      subscriptionStatus: subscriptionAt(this.plan, serverTime),
      deviceLetter,
      otherDeviceInUse: this.hasCompany.get(deviceLetter)!,
    };
    return { account, serverTime, epoch: this.epoch };
  }

  private refuseIfExpired() {
    if (isReadOnly(this.plan, toInstant(this.now()))) this.refuse(403, 'trial_expired');
  }

  private refuse(statusCode: number, code: ErrorCode): never {
    throw new RefusedError({ statusCode, code, message: code, serverTime: toInstant(this.now()) });
  }
}
