import { useState, type ReactElement } from 'react';
import type { RecipeValues } from '../../../shared/forms/recipeForm';
import { PasteStep } from './PasteStep';
import { ReviewStep } from './ReviewStep';

/** Holds the pasted text, so that it is still there after a failure or a step back. */
export function RecipeImportScreen(): ReactElement {
  const [text, setText] = useState('');
  const [found, setFound] = useState<RecipeValues | null>(null);
  return found ? (
    <ReviewStep found={found} onBack={() => setFound(null)} />
  ) : (
    <PasteStep text={text} onChange={setText} onRead={setFound} />
  );
}
