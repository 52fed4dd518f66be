import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useAppSelector } from '../../../hooks/useStore';
import {
  lineValues,
  readLine,
  type LineReading,
  type LineValues,
} from '../../../shared/forms/recipeLineForm';
import { planLine, type LineEntry, type PlannedLine } from '../../../shared/recipes/plan';
import { selectLocale } from '../../../store/selectors/phone';
import { selectRecipePantry } from '../../../store/selectors/recipes';

export interface LineDraft {
  values: LineValues;
  errors: LineReading['errors'];
  /** As far as it can be read. */
  line: PlannedLine;
  isDirty: boolean;
  isValid: boolean;
  change: (changed: Partial<LineValues>) => void;
  /** Takes another ingredient, and keeps the amount. */
  rematch: (entry: LineEntry) => void;
}

/** One line while it is being changed. `placed` gives the recipe's lines with it among them. */
export function useLineDraft(
  opened: LineEntry,
  placed: (entry: LineEntry) => LineEntry[],
): LineDraft {
  const locale = useAppSelector(selectLocale);
  const pantry = useAppSelector(selectRecipePantry);
  const [matched, setMatched] = useState(opened);
  const [values, setValues] = useState(() => lineValues(opened, locale));
  const { entry, errors } = readLine(matched, values, locale);
  const line = planLine(entry, placed(entry), pantry);

  return {
    values,
    errors,
    line,
    isDirty: matched !== opened || !isEqual(values, lineValues(opened, locale)),
    isValid: !line.problem && !Object.values(errors).some(Boolean),
    change: changed => setValues(current => ({ ...current, ...changed })),
    rematch(next) {
      setMatched(next);
      setValues(({ qty, unit }) => ({ ...lineValues(next, locale), qty, unit }));
    },
  };
}
