import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { DeletedMeanwhile } from '../../components/feedback/DeletedMeanwhile';
import { Notice } from '../../components/feedback/Notice';
import { FormText } from '../../components/fields/formFields';
import { InnerScreen } from '../../components/layout/InnerScreen';
import { Section } from '../../components/layout/Section';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/params';
import { selectPricingBasis } from '../../store/selectors/costs';
import { selectOrder } from '../../store/selectors/orders';
import { CakeFields } from './editor/CakeFields';
import { CostFields } from './editor/CostFields';
import { EditorPricing } from './editor/EditorPricing';
import { ExtrasFields } from './editor/ExtrasFields';
import { RecipeLines } from './editor/RecipeLines';
import { SupplyLines } from './editor/SupplyLines';
import { useOrderEditor } from './editor/useOrderEditor';
import { FrozenNotice } from './price/FrozenNotice';
import { TaskTiles } from './TaskTiles';

export function OrderEditorScreen({
  route: { params = {} },
}: ScreenProps<'OrderEditor'>): ReactElement {
  const { orderId = '', copyOfId } = params;
  const order = useAppSelector(state => selectOrder(state, orderId));
  const basis = useAppSelector(state => selectPricingBasis(state, orderId));
  const [isPricing, setIsPricing] = useState(false);
  const { control, save } = useOrderEditor(params, setIsPricing);
  const newTitle = copyOfId ? 'Order again' : 'New order';

  return (
    <InnerScreen
      title={order ? 'Edit order' : newTitle}
      footer={
        <EditorPricing
          control={control}
          basis={basis}
          isOpen={isPricing}
          onOpenChange={setIsPricing}
          onSave={save}
        />
      }
    >
      {order?.deletedAt ? <DeletedMeanwhile noun="order" /> : null}
      {basis.delivery && <FrozenNotice delivery={basis.delivery} />}
      {copyOfId ? (
        <Notice icon={Repeat} title="Copied at today’s costs. Check that the price still suits." />
      ) : null}
      {order && <TaskTiles tasks={['quote', 'timer', 'status', 'invoice']} onPress={save} />}
      <CakeFields control={control} orderId={orderId} asksForDate={copyOfId !== undefined} />
      {!basis.delivery && (
        <>
          <RecipeLines control={control} opensPicker={params.picksRecipe} />
          <SupplyLines control={control} />
        </>
      )}
      <CostFields control={control} isFrozen={basis.delivery !== undefined} />
      <Section title="For the customer" className="gap-2">
        <FormText
          control={control}
          name="description"
          label="Description"
          lines={2}
          hint="Printed on quotes and invoices."
        />
        <ExtrasFields control={control} />
      </Section>
      <Section title="Just for you" className="gap-2">
        <FormText
          control={control}
          name="notes"
          label="Private notes"
          lines={2}
          hint="Never shown to the customer."
        />
      </Section>
    </InnerScreen>
  );
}
