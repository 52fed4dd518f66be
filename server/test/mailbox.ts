import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It refuses addresses at nowhere.example. */
export class Mailbox {
  private readonly received: { recipients: string[]; mail: Email }[] = [];
  private smtp?: SMTPServer;
  private port = 0;

  get url() {
    return `smtp://127.0.0.1:${this.port}`;
  }

  /** After `stop`, it comes back on the same port. */
  async start() {
    this.smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _session, done) =>
        done(address.endsWith('@nowhere.example') ? new Error('No such user') : null),
      onData: async (stream, { envelope }, done) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        this.received.push({ recipients, mail: await PostalMime.parse(await buffer(stream)) });
        done();
      },
    });
    await once(this.smtp.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.smtp.server.address() as AddressInfo).port;
  }

  async stop() {
    const { smtp } = this;
    this.smtp = undefined;
    if (smtp) await new Promise<void>(resolve => smtp.close(resolve));
  }

  to(address: string) {
    return this.received
      .filter(({ recipients }) => recipients.includes(address))
      .map(({ mail }) => mail);
  }

  besidesCodesTo(address: string) {
    return this.to(address).filter(({ subject }) => !subject?.endsWith('Crumbcoat code'));
  }

  latestCode(address: string) {
    return /\d{6}/.exec(this.to(address).at(-1)!.text!)![0];
  }
}
