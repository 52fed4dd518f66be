import { join } from 'node:path';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { SETTINGS, type Settings } from '../settings/settings';
import type { Mail } from './mail';

const MARK = {
  cid: 'mark@crumbcoat',
  filename: 'crumbcoat.png',
  path: join(__dirname, 'assets', 'mark.png'),
};

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** `undeliverable` is the mail server's last word on that recipient; `failed` may work later. */
type SendOutcome = 'sent' | 'undeliverable' | 'failed';

@Injectable()
export class SmtpService {
  private readonly logger = new Logger(SmtpService.name);
  private readonly transport: Transporter;

  constructor(@Inject(SETTINGS) { SMTP_URL, MAIL_FROM }: Settings) {
    this.transport = createTransport(
      {
        url: SMTP_URL,
        connectionTimeout: 8_000,
        greetingTimeout: 8_000,
        socketTimeout: 20_000,
      },
      { from: MAIL_FROM },
    );
  }

  send({ to, ...mail }: Mail): Promise<SendOutcome> {
    // As a plain string, `to` would be read as a list of addresses.
    return this.transport
      .sendMail({ ...mail, to: { name: '', address: to }, attachments: [MARK] })
      .then(
        () => 'sent',
        ({ code, command, responseCode = 0 }: SmtpFailure) => {
          // The mail server's own words are left out, as they often repeat the address.
          this.logger.warn({ code, command, responseCode }, 'A mail could not be sent');
          return command === 'RCPT TO' && responseCode >= 500 ? 'undeliverable' : 'failed';
        },
      );
  }
}
