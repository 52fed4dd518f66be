import { randomUUID } from 'node:crypto';
import { MediaIdDto } from './media-id.dto';

/** A client that picks no id is given one. */
export class UploadDto extends MediaIdDto {
  override id: string = randomUUID();
}
