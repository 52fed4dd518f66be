import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { TextButton } from '../../../components/buttons/TextButton';
import { ArchivedNotice } from '../../../components/feedback/ArchivedNotice';
import { NotSyncedScreen } from '../../../components/feedback/NotSyncedScreen';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { useAct } from '../../../hooks/useAct';
import { useNewOrder } from '../../../hooks/useNewOrder';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/params';
import { occasionToGreet, type OccasionKind } from '../../../shared/customers/occasions';
import { editCustomer } from '../../../store/actions/customers';
import { selectCustomer } from '../../../store/selectors/customers';
import { selectToday } from '../../../store/selectors/phone';
import { CustomerFacts } from './CustomerFacts';
import { CustomerFigures } from './CustomerFigures';
import { CustomerHeading } from './CustomerHeading';
import { CustomerHistory } from './CustomerHistory';
import { DeleteCustomerButton } from './DeleteCustomerButton';
import { GreetingSheet } from './GreetingSheet';

export function CustomerScreen({ navigation, route }: ScreenProps<'Customer'>): ReactElement {
  const { customerId, greet } = route.params;
  const act = useAct();
  const newOrder = useNewOrder();
  const openEditor = useOpenEditor();
  const today = useAppSelector(selectToday);
  const customer = useAppSelector(state => selectCustomer(state, customerId));

  if (!customer) return <NotSyncedScreen title="Customer" />;

  const isArchived = customer.deletedAt !== null;
  const edit = (): void => openEditor('CustomerEditor', { customerId });
  const setGreeting = (kind?: OccasionKind): void => navigation.setParams({ greet: kind });

  return (
    <InnerScreen
      title="Customer"
      action={!isArchived && <TextButton label="Edit" onPress={edit} />}
      footer={
        !isArchived && (
          <ButtonRow>
            <Button
              label="Send greeting"
              variant="outline"
              onPress={() => setGreeting(occasionToGreet(customer, today))}
            />
            <Button label="New order" icon={Plus} onPress={() => newOrder({ customerId })} />
          </ButtonRow>
        )
      }
    >
      {isArchived && (
        <ArchivedNotice
          message="Deleted from your customer list. Their orders are still on record."
          restore={{
            label: 'Restore customer',
            onPress: () => act(editCustomer(customerId, {}), { done: 'Customer restored' }),
          }}
        />
      )}
      <CustomerHeading customer={customer} />
      <CustomerFigures customerId={customerId} />
      <CustomerFacts customer={customer} onEdit={edit} />
      <CustomerHistory customerId={customerId} />
      {!isArchived && <DeleteCustomerButton customer={customer} />}
      {greet && (
        <GreetingSheet
          customer={customer}
          kind={greet}
          onKindChange={setGreeting}
          onClose={() => setGreeting()}
        />
      )}
    </InnerScreen>
  );
}
