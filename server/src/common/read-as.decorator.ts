import { applyDecorators } from '@nestjs/common';
import { Transform } from 'class-transformer';
import { IsDefined } from 'class-validator';
import type { z } from 'zod';

/** Checks and tidies a request's field by a rule that the phone shares. */
export const ReadAs = (rule: z.ZodType, description: string): PropertyDecorator =>
  applyDecorators(
    Transform(({ value }) => rule.safeParse(value).data),
    IsDefined({ message: `$property must be ${description}` }),
  );
