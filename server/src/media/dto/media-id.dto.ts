import * as field from '../../../../shared/records/fields';
import { ReadAs } from '../../common/read-as.decorator';

export class MediaIdDto {
  @ReadAs(field.id, 'a UUID')
  id!: string;
}
