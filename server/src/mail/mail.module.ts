import { Module } from '@nestjs/common';
import { OutboxService } from './outbox.service';
import { SmtpService } from './smtp.service';

@Module({ providers: [SmtpService, OutboxService], exports: [SmtpService, OutboxService] })
export class MailModule {}
