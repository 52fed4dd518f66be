import { useState, type ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';

interface DateSheetProps {
  title: string;
  mode: 'date' | 'time';
  initial: Date;
  clearable?: boolean;
  noteFor?: (moment: Date) => string | undefined;
  /** Null when cleared. */
  onChange: (moment: Date | null) => void;
  onClose: () => void;
}

export function DateSheet({
  title,
  mode,
  initial,
  clearable,
  noteFor,
  onChange,
  onClose,
}: DateSheetProps): ReactElement {
  const { DatePicker } = useServices().views;
  const [moment, setMoment] = useState(initial);
  const note = noteFor?.(moment);
  const finish = (chosen: Date | null): void => {
    onClose();
    onChange(chosen);
  };

  return (
    <Sheet
      steady
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          {clearable && <Button label="Clear" variant="outline" onPress={() => finish(null)} />}
          <Button label="Done" onPress={() => finish(moment)} />
        </ButtonRow>
      }
    >
      <DatePicker mode={mode} label={title} value={moment} onChange={setMoment} />
      {note ? (
        <Text variant="note" aria-live="polite" className="text-center">
          {note}
        </Text>
      ) : null}
    </Sheet>
  );
}
