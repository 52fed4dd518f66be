import { type CustomDecorator, SetMetadata } from '@nestjs/common';

export const OPEN_TO_ALL = 'openToAll';

/** Every other route needs an access token. */
export const Public = (): CustomDecorator => SetMetadata(OPEN_TO_ALL, true);
