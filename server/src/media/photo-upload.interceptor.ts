import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  PayloadTooLargeException,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Observable } from 'rxjs';
import { LIMITS } from '../../../shared/limits';
import { ApiError } from '../common/api-error';
import { PHOTO_ADVICE } from './photo';

const limits = { fileSize: LIMITS.photoBytes, files: 1, fields: 4, fieldSize: 1_000 };

/** Reads one photo into memory. Whatever goes wrong in doing so is a fault in the request. */
@Injectable()
export class PhotoUploadInterceptor extends FileInterceptor('file', { limits }) {
  constructor() {
    super();
  }

  override async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    try {
      return await super.intercept(context, next);
    } catch (error) {
      throw error instanceof PayloadTooLargeException
        ? new ApiError('too_large', PHOTO_ADVICE.size)
        : new ApiError('invalid_request', 'Send a multipart form with an id and one file.');
    }
  }
}
