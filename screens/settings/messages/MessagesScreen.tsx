import { useState, type ReactElement } from 'react';
import { FilterPills } from '../../../components/buttons/FilterPills';
import { useBusinessForm } from '../../../hooks/useBusinessForm';
import { MESSAGES_FORM } from '../../../shared/forms/messagesForm';
import { MESSAGES, type MessageKind } from '../../../shared/messages';
import { BusinessPage } from '../bakery/BusinessPage';
import { MessageEditor } from './MessageEditor';
import { MessageExample } from './MessageExample';

const KINDS = [
  { value: 'quote', label: 'Quote' },
  { value: 'invoice', label: 'Invoice' },
  { value: 'birthday', label: 'Birthday' },
  { value: 'anniversary', label: 'Anniversary' },
] as const;

export function MessagesScreen(): ReactElement {
  const form = useBusinessForm(MESSAGES_FORM);
  const [kind, setKind] = useState<MessageKind>('quote');
  return (
    <BusinessPage
      title="Messages"
      form={form}
      pinned={<FilterPills fill label="Message" options={KINDS} value={kind} onChange={setKind} />}
      preview={<MessageExample control={form.control} kind={kind} />}
      onInvalid={errors =>
        setKind(KINDS.find(({ value }) => errors[MESSAGES[value].field])?.value ?? kind)
      }
    >
      <MessageEditor key={kind} control={form.control} kind={kind} />
    </BusinessPage>
  );
}
