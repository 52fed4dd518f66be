import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { NudgedField } from '../../../components/fields/NudgedField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAppSelector } from '../../../hooks/useStore';
import { typedQuantity } from '../../../shared/forms/typed';
import { selectLocale } from '../../../store/selectors/phone';

interface QuantitySheetProps {
  name: string;
  qty: number;
  onChange: (qty: number) => void;
  onClose: () => void;
}

export function QuantitySheet({ name, qty, onChange, onClose }: QuantitySheetProps): ReactElement {
  const [typed, setTyped] = useState(String(qty));
  const { data, error } = typedQuantity(useAppSelector(selectLocale)).safeParse(typed);

  function finish(): void {
    if (error) return;
    onChange(data);
    onClose();
  }

  return (
    <Sheet
      title="How many?"
      subtitle={name}
      dirty={data !== qty}
      onClose={onClose}
      footer={<Button label="Done" onPress={finish} />}
    >
      <NudgedField
        label="Quantity"
        kind="whole"
        step={1}
        value={typed}
        onChange={setTyped}
        onSubmit={finish}
        error={error?.issues[0]?.message}
      />
    </Sheet>
  );
}
