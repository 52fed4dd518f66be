import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { LinesSection } from '../../../components/lists/LinesSection';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { nameOnOrder } from '../../../shared/orders/details';
import { supplyLineCost } from '../../../shared/orders/materials';
import { selectPriceBook } from '../../../store/selectors/costs';
import { LineRow } from './LineRow';
import { QuantitySheet } from './QuantitySheet';
import { SupplyPicker } from './SupplyPicker';
import type { OrderControl } from './useOrderEditor';

export function SupplyLines({ control }: { control: OrderControl }): ReactElement {
  const money = useMoney();
  const book = useAppSelector(selectPriceBook);
  const { fields, append, update, remove } = useFieldArray({ control, name: 'supplies' });
  const [isPicking, setIsPicking] = useState(false);
  const [counting, setCounting] = useState(-1);
  const counted = fields[counting];

  /** Picking a supply that is already there adds one more of it. */
  function add(supplyId: string): void {
    const line = fields.find(other => other.supplyId === supplyId);
    if (line) update(fields.indexOf(line), { lineId: line.lineId, supplyId, qty: line.qty + 1 });
    else append({ lineId: null, supplyId, qty: 1 });
  }

  return (
    <>
      <LinesSection
        title="Supplies"
        addLabel="Add supply"
        hint={fields.length === 0 ? 'Boxes, boards and packaging' : ''}
        onAdd={() => setIsPicking(true)}
      >
        {fields.map((line, index) => (
          <LineRow
            key={line.id}
            subject={book.supply(line.supplyId)}
            detail={money(supplyLineCost(line, book))}
            times={line.qty}
            measure="quantity"
            onEdit={() => setCounting(index)}
            onRemove={() => remove(index)}
          />
        ))}
      </LinesSection>
      <SupplyPicker isOpen={isPicking} onChange={add} onClose={() => setIsPicking(false)} />
      {counted && (
        <QuantitySheet
          name={nameOnOrder(book.supply(counted.supplyId))}
          qty={counted.qty}
          onChange={qty =>
            update(counting, { lineId: counted.lineId, supplyId: counted.supplyId, qty })
          }
          onClose={() => setCounting(-1)}
        />
      )}
    </>
  );
}
