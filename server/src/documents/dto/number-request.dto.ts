import { IsIn, IsInt, Max, Min } from 'class-validator';
import type { NumberRequest } from '../../../../shared/contract';
import { LIMITS } from '../../../../shared/limits';
import { DOCUMENT_KINDS, type DocumentKind } from '../../../../shared/records/document';
import * as field from '../../../../shared/records/fields';
import { ReadAs } from '../../common/read-as.decorator';

export class NumberRequestDto implements NumberRequest {
  @ReadAs(field.id, 'a UUID')
  documentId!: string;

  @IsIn(DOCUMENT_KINDS)
  kind!: DocumentKind;

  @Max(LIMITS.count)
  @Min(0)
  @IsInt()
  atLeast = 1;
}
