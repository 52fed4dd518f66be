import { Transform } from 'class-transformer';
import { IsString } from 'class-validator';
import { RequestCodeDto } from './request-code.dto';

export class VerifyCodeDto extends RequestCodeDto {
  @Transform(({ value }: { value: unknown }) =>
    typeof value === 'string' ? value.replace(/[\s-]/g, '') : value,
  )
  @IsString()
  code!: string;
}
