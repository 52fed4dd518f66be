import { type ArgumentMetadata, ValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error';

const MOST_VALUES = 100;

/** Making a DTO overflows the stack on deep JSON, and takes quadratic time on wide JSON. */
function holdsTooMuch(request: unknown): boolean {
  const values = [request];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    for (const inner of Object.values(value)) {
      if (values.length > MOST_VALUES) return true;
      values.push(inner);
    }
  }
  return false;
}

export class RequestValidationPipe extends ValidationPipe {
  constructor() {
    super({
      transform: true,
      whitelist: true,
      forbidUnknownValues: true,
      stopAtFirstError: true,
      exceptionFactory: errors =>
        new ApiError(
          'invalid_request',
          errors.flatMap(error => Object.values(error.constraints ?? {})).join('; '),
        ),
    });
  }

  override transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    if (this.toValidate(metadata) && holdsTooMuch(value)) {
      throw new ApiError('invalid_request', `Send at most ${MOST_VALUES} values.`);
    }
    return super.transform(value, metadata);
  }
}
