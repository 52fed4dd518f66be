import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { MediaModule } from '../media/media.module';
import { RateLimitModule } from '../rate-limit/rate-limit.module';
import { SyncModule } from '../sync/sync.module';
import { BookingController } from './booking.controller';
import { EnquiriesService } from './enquiries.service';
import { BookingPages } from './pages/booking-pages';
import { ShopsService } from './shops.service';

@Module({
  imports: [SyncModule, MediaModule, MailModule, RateLimitModule],
  controllers: [BookingController],
  providers: [ShopsService, EnquiriesService, BookingPages],
  exports: [BookingPages],
})
export class BookingModule {}
