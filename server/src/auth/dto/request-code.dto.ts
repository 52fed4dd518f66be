import { typedEmail } from '../../../../shared/forms/typed';
import { ReadAs } from '../../common/read-as.decorator';

export class RequestCodeDto {
  @ReadAs(typedEmail, 'an email address')
  email!: string;
}
