import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThan, MoreThan, Repository } from 'typeorm';
import { HOUR_MS, MINUTE_MS } from '../../../shared/time/days';
import { ApiError } from '../common/api-error';
import { mailTemplate } from '../mail/mail-template';
import { SmtpService } from '../mail/smtp.service';
import { type Allowance, RateCountersService } from '../rate-limit/rate-counters.service';
import { Keyring } from '../settings/keyring';
import { SignInCodeEntity } from './entities/sign-in-code.entity';

const DIGITS = 6;
const TRIES = 5;
const LIFE_IN_MINUTES = 10;

const codeMail = mailTemplate<{ code: string; minutes: number }>(__dirname, 'sign-in-code');

const wrongCode = (): ApiError =>
  new ApiError(
    'invalid_code',
    'That code is wrong or has expired. Check it, or ask for a new one.',
  );

const unusedCodes = (email: string, visitor: string): Allowance[] => [
  ['codesPerVisitor', email, visitor],
  ['codesPerEmail', email],
];

const wrongGuesses = (email: string, visitor: string): Allowance[] => [
  ['guessesPerVisitor', email, visitor],
  ['guessesPerEmail', email],
];

@Injectable()
export class SignInCodesService {
  constructor(
    @InjectRepository(SignInCodeEntity) private readonly codes: Repository<SignInCodeEntity>,
    private readonly counters: RateCountersService,
    private readonly keyring: Keyring,
    private readonly smtp: SmtpService,
  ) {}

  /** Sent directly, since the outbox would hold the code unhashed, and could deliver it too late. */
  async send(email: string, visitor: string): Promise<void> {
    const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
    const expiresAt = new Date(Date.now() + LIFE_IN_MINUTES * MINUTE_MS);
    const stored = { ...this.hashesOf(email, code), triesLeft: TRIES, expiresAt };
    await this.codes.manager.transaction(async manager => {
      await manager.upsert(SignInCodeEntity, stored, ['emailHash']);
      await this.counters.spend(manager, unusedCodes(email, visitor));
    });

    const outcome = await this.smtp.send({
      to: email,
      subject: `${code} is your Crumbcoat code`,
      ...codeMail({ code, minutes: LIFE_IN_MINUTES }),
    });
    if (outcome === 'undeliverable') {
      throw new ApiError(
        'invalid_request',
        'We couldn’t send to that address. Check how it’s spelt.',
      );
    }
    if (outcome === 'failed') {
      await this.counters.refund(unusedCodes(email, visitor));
      throw new ApiError('unavailable', 'We couldn’t send your code just now. Try again shortly.');
    }
  }

  /** A try is used up before the code is compared, so guesses made in parallel gain nothing. */
  async redeem(email: string, code: string, visitor: string): Promise<void> {
    const { emailHash, codeHash } = this.hashesOf(email, code);
    const live = { emailHash, triesLeft: MoreThan(0), expiresAt: MoreThan(new Date()) };
    await this.codes.manager.transaction(async manager => {
      const tried = await manager.decrement(SignInCodeEntity, live, 'triesLeft', 1);
      if (!tried.affected) throw wrongCode();
      await this.counters.spend(manager, wrongGuesses(email, visitor));
    });

    const matched = await this.codes.delete({ emailHash, codeHash });
    if (!matched.affected) throw wrongCode();
    await this.counters.refund([...wrongGuesses(email, visitor), ...unusedCodes(email, visitor)]);
  }

  @Interval(HOUR_MS)
  async removeExpired(): Promise<void> {
    await this.codes.delete({ expiresAt: LessThan(new Date()) });
  }

  private hashesOf(email: string, code: string): Pick<SignInCodeEntity, 'emailHash' | 'codeHash'> {
    return {
      emailHash: this.keyring.fingerprint(email),
      codeHash: this.keyring.fingerprint(`${email} ${code}`),
    };
  }
}
