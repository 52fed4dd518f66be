import { type ArgumentMetadata, ValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error';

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

  override async transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    try {
      return await super.transform(value, metadata);
    } catch (error) {
      // The transformer recurses, so JSON nested thousands deep overflows the stack.
      if (error instanceof RangeError) {
        throw new ApiError('invalid_request', 'The request is nested too deeply.');
      }
      throw error;
    }
  }
}
