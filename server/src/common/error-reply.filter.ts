import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from '@nestjs/common';
import type { Response } from 'express';
import type { ErrorReply } from '../../../shared/contract';
import { isDatabaseOutage } from '../database/outage';
import { ApiError } from './api-error';

/** Nest's exceptions and those of Express's middleware both carry a `status`. */
const statusOf = (error: Error): number =>
  'status' in error && typeof error.status === 'number' ? error.status : 500;

function asApiError(thrown: unknown): ApiError {
  if (thrown instanceof ApiError) return thrown;
  const error = thrown instanceof Error ? thrown : new Error();
  const status = statusOf(error);
  if (status === 401) return new ApiError('unauthorized', 'Sign in to continue.');
  if (status === 404) return new ApiError('not_found', 'There is nothing at this address.');
  if (status === 413) return new ApiError('too_large', 'That is too large to send.');
  if (status === 429) return new ApiError('rate_limited', error.message);
  if (status < 500) return new ApiError('invalid_request', error.message);
  if (status === 503 || isDatabaseOutage(thrown)) {
    return new ApiError('unavailable', 'Crumbcoat is unavailable just now. Try again shortly.');
  }
  return new ApiError('server_error', 'Something went wrong on our side. Try again shortly.');
}

/** Gives every failure the contract's shape, and logs those that are not the caller's fault. */
@Catch()
export class ErrorReplyFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorReplyFilter.name);

  catch(thrown: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { reply } = asApiError(thrown);
    if (reply.statusCode >= 500) this.logger.error({ err: thrown }, 'A request failed');
    if (response.headersSent) response.destroy();
    else this.send(response.status(reply.statusCode), reply);
  }

  protected send(response: Response, reply: ErrorReply): void {
    response.json(reply);
  }
}
