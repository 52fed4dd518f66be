import { useState, type ReactElement } from 'react';
import { LinesSection } from '../../../components/lists/LinesSection';
import {
  newEntry,
  withLineAt,
  type LineEntry,
  type PlannedLine,
} from '../../../shared/recipes/plan';
import { decidedAs } from '../../../shared/recipes/review';
import { IngredientLine } from './IngredientLine';
import { IngredientPicker } from './IngredientPicker';
import { LineSheet } from './LineSheet';

interface IngredientLinesProps {
  lines: readonly PlannedLine[];
  onChange: (entries: LineEntry[]) => void;
}

export function IngredientLines({ lines, onChange }: IngredientLinesProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const [editing, setEditing] = useState<{ entry: LineEntry; index: number } | null>(null);
  const entries = lines.map(({ entry }) => entry);

  return (
    <>
      <LinesSection
        title="Ingredients"
        addLabel="Add ingredient"
        hint={lines.length === 0 ? 'From your pantry, or a new one' : ''}
        onAdd={() => setIsPicking(true)}
      >
        {lines.map((line, index) => (
          <IngredientLine
            key={index}
            line={line}
            onEdit={() => setEditing({ entry: line.entry, index })}
            onDecide={ingredient => onChange(decidedAs(ingredient, line.entry.name, entries))}
            onRemove={() => onChange(entries.filter(entry => entry !== line.entry))}
          />
        ))}
      </LinesSection>
      <IngredientPicker
        title="Add ingredient"
        isOpen={isPicking}
        onPick={({ id, unit }) => setEditing({ entry: newEntry(id, unit), index: lines.length })}
        onClose={() => setIsPicking(false)}
      />
      {editing && (
        <LineSheet
          entry={editing.entry}
          isAdding={editing.index === lines.length}
          placed={entry => withLineAt(entries, editing.index, entry)}
          onDone={onChange}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
