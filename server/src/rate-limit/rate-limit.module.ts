import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { RateCounterEntity } from './entities/rate-counter.entity';
import { RateCountersService } from './rate-counters.service';

@Module({
  imports: [TypeOrmModule.forFeature([RateCounterEntity])],
  providers: [RateCountersService],
  exports: [RateCountersService],
})
export class RateLimitModule {}
