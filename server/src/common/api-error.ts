import { HttpException, HttpStatus } from '@nestjs/common';
import type { ErrorCode, ErrorReply } from '../../../shared/contract';

const STATUS_OF: Record<ErrorCode, HttpStatus> = {
  invalid_request: HttpStatus.BAD_REQUEST,
  invalid_code: HttpStatus.UNAUTHORIZED,
  unauthorized: HttpStatus.UNAUTHORIZED,
  trial_expired: HttpStatus.FORBIDDEN,
  invalid_receipt: HttpStatus.BAD_REQUEST,
  billing_unavailable: HttpStatus.CONFLICT,
  not_found: HttpStatus.NOT_FOUND,
  clock_ahead: HttpStatus.CONFLICT,
  account_deleted: HttpStatus.GONE,
  too_large: HttpStatus.PAYLOAD_TOO_LARGE,
  unsupported_image: HttpStatus.UNSUPPORTED_MEDIA_TYPE,
  rate_limited: HttpStatus.TOO_MANY_REQUESTS,
  unavailable: HttpStatus.SERVICE_UNAVAILABLE,
  server_error: HttpStatus.INTERNAL_SERVER_ERROR,
};

/** A refusal whose message may be shown to whoever made the request. */
export class ApiError extends HttpException {
  readonly reply: ErrorReply;

  constructor(code: ErrorCode, message: string, extra?: Pick<ErrorReply, 'serverTime'>) {
    super(message, STATUS_OF[code]);
    this.reply = { statusCode: STATUS_OF[code], code, message, ...extra };
  }
}
