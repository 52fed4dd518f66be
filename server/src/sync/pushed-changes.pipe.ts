import { Injectable, type PipeTransform } from '@nestjs/common';
import { isObject } from 'class-validator';
import { LIMITS } from '../../../shared/limits';
import { ApiError } from '../common/api-error';

/** Stands where a DTO would, since turning a push into one copies every record in it. */
@Injectable()
export class PushedChangesPipe implements PipeTransform {
  transform(changes: unknown): Record<string, unknown> {
    if (!isObject<Record<string, unknown>>(changes)) {
      throw new ApiError('invalid_request', 'changes must map each table’s name to its records');
    }
    if (Object.values(changes).flat().length > LIMITS.pushRecords) {
      throw new ApiError('too_large', `Send at most ${LIMITS.pushRecords} records at a time.`);
    }
    return changes;
  }
}
