import type { ReactElement } from 'react';
import { Section } from '../../../components/layout/Section';
import { FewRows } from '../../../components/lists/FewRows';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { groupOrders } from '../../../shared/orders/groups';
import { selectCustomerDocuments } from '../../../store/selectors/customerDetail';
import { selectCustomerOrders } from '../../../store/selectors/orders';
import { selectToday } from '../../../store/selectors/phone';
import { DocumentRow } from '../../documents/DocumentRow';
import { OrderRow } from '../../orders/OrderRow';
import { CustomerReminders } from '../../reminders/ReminderSections';

/** The orders, documents and reminders that are linked to a customer. */
export function CustomerHistory({ customerId }: { customerId: string }): ReactElement {
  const today = useAppSelector(selectToday);
  const orders = useAppSelector(state => selectCustomerOrders(state, customerId));
  const documents = useAppSelector(state => selectCustomerDocuments(state, customerId));

  return (
    <>
      <Section title="Orders">
        <FewRows
          items={groupOrders(orders, 'all', today).flatMap(({ items }) => items)}
          renderItem={order => <OrderRow key={order.id} order={order} hidesCustomer />}
        />
        {orders.length === 0 && (
          <Text variant="note" className="pt-1.5">
            None yet. Their orders and invoices will gather here.
          </Text>
        )}
      </Section>
      {documents.length > 0 && (
        <Section title="Quotes & invoices">
          <FewRows
            items={documents}
            renderItem={({ id }) => <DocumentRow key={id} documentId={id} />}
          />
        </Section>
      )}
      <CustomerReminders customerId={customerId} />
    </>
  );
}
