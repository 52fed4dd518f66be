import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Checkbox } from '../../../components/fields/Checkbox';
import { Section } from '../../../components/layout/Section';
import { Rows } from '../../../components/lists/Rows';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { nameOnOrder } from '../../../shared/orders/details';
import { formatLineAmount } from '../../../shared/recipes/amounts';
import type { RecipeCost } from '../../../shared/recipes/cost';
import type { DecimalText } from '../../../shared/records/fields';
import { selectLocale } from '../../../store/selectors/phone';
import { selectStockWarnings } from '../../../store/selectors/recipes';

interface WeighOutProps {
  recipeId: string;
  cost: RecipeCost;
  scale: DecimalText;
  onEdit: () => void;
}

/** The ingredients at the chosen scale, to tick off as they go into the bowl. */
export function WeighOut({ recipeId, cost, scale, onEdit }: WeighOutProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const warnings = useAppSelector(
    state => selectStockWarnings(state, recipeId, scale),
    shallowEqual,
  );
  const [ticked, setTicked] = useState<string[]>([]);

  if (cost.lines.length === 0) {
    return (
      <Section title="Ingredients" action={{ label: 'Add ingredients', onPress: onEdit }}>
        <Text variant="note">List what goes in to see what a batch costs.</Text>
      </Section>
    );
  }
  return (
    <Section
      title="Ingredients"
      className="gap-2"
      action={ticked.length > 0 ? { label: 'Untick all', onPress: () => setTicked([]) } : undefined}
    >
      <Rows card>
        {cost.lines.map(({ line, ingredient }) => (
          <Checkbox
            key={line.id}
            label={nameOnOrder(ingredient)}
            hint={warnings[line.ingredientId]}
            aside={formatLineAmount(line, locale, scale)}
            value={ticked.includes(line.id)}
            struck={ticked.includes(line.id)}
            onChange={isIn =>
              setTicked(isIn ? [...ticked, line.id] : ticked.filter(id => id !== line.id))
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
