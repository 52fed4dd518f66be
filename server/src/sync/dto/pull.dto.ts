import { Type } from 'class-transformer';
import { IsInt, IsOptional, IsString, Min } from 'class-validator';
import type { PullRequest } from '../../../../shared/contract';

export class PullDto implements PullRequest {
  @Type(() => Number)
  @Min(0)
  @IsInt()
  since = 0;

  @IsOptional()
  @IsString()
  epoch?: string;
}
