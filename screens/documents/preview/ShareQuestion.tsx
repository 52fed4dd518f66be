import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import type { OrderDocument } from '../../../shared/records/document';
import { useSettleShare } from '../useSettleShare';

/** Any phone can answer, since the one that shared the copy may be lost. */
export function ShareQuestion({ copy }: { copy: OrderDocument }): ReactElement {
  const settle = useSettleShare();
  const isFromHere = useAppSelector(state => state.preferences.sharedCopyIds.includes(copy.id));
  return (
    <>
      <Text variant="secondary" className="text-center">
        {isFromHere
          ? 'You started sharing this. Did it go?'
          : 'Another phone is sharing this. If it didn’t finish, say what happened.'}
      </Text>
      <ButtonRow>
        <Button label="Back to draft" variant="outline" onPress={() => settle(copy, 'dismissed')} />
        <Button label="Mark as sent" onPress={() => settle(copy, 'sent')} />
      </ButtonRow>
    </>
  );
}
