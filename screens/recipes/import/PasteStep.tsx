import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { TextButton } from '../../../components/buttons/TextButton';
import { Notice } from '../../../components/feedback/Notice';
import { TextField } from '../../../components/fields/TextField';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { Intro } from '../../../components/text/Intro';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { useAppSelector } from '../../../hooks/useStore';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import { useWhenWritable } from '../../../hooks/useWhenWritable';
import {
  describePasteLength,
  pasteRefusal,
  recipeValues,
  type RecipeValues,
} from '../../../shared/forms/recipeForm';
import { selectIsOnline, selectLocale } from '../../../store/selectors/phone';
import { TooManyLinesError, useReadRecipe } from './useReadRecipe';

interface PasteStepProps {
  text: string;
  onChange: (text: string) => void;
  onRead: (found: RecipeValues) => void;
}

export function PasteStep({ text, onChange, onRead }: PasteStepProps): ReactElement {
  const { clipboard } = useServices();
  const toast = useToast();
  const whenWritable = useWhenWritable();
  const locale = useAppSelector(selectLocale);
  const isOnline = useAppSelector(selectIsOnline);
  const { mutate, reset, error, isPending } = useReadRecipe();
  const [hasTried, setHasTried] = useState(false);
  useUnsavedGuard(text.trim() !== '');

  const refusal = pasteRefusal(text, locale);
  const byHand = { label: 'Add by hand', onPress: () => onRead(recipeValues({ method: text })) };

  function change(changed: string): void {
    reset();
    onChange(changed);
  }

  async function paste(): Promise<void> {
    const copied = await clipboard.read().catch(() => '');
    if (copied.trim()) change(copied);
    else toast('Nothing to paste. Copy a recipe first.', { tone: 'warning' });
  }

  function clear(): void {
    change('');
    setHasTried(false);
    toast('Text cleared', { action: { label: 'Undo', onPress: () => onChange(text) } });
  }

  function read(): void {
    setHasTried(true);
    Keyboard.dismiss();
    if (!refusal) whenWritable(() => mutate(text, { onSuccess: found => onRead(found) }));
  }

  return (
    <InnerScreen
      title="Import with AI"
      action={text !== '' && <TextButton label="Clear" onPress={clear} />}
      footer={
        <>
          {!isOnline && (
            <Notice
              tone="warning"
              icon={WifiOff}
              title="You’re offline. Importing needs a connection."
              action={byHand}
            />
          )}
          {isOnline && error && (
            <Notice
              tone="danger"
              title="Couldn't read that recipe — add ingredients by hand"
              message={error instanceof TooManyLinesError ? error.message : undefined}
              action={byHand}
            />
          )}
          <Button
            label={isPending ? 'Reading the recipe' : 'Import recipe'}
            icon={Sparkles}
            busy={isPending}
            disabled={!isOnline}
            onPress={read}
          />
        </>
      }
    >
      <Intro
        title="Paste a recipe"
        message="A web page, a note or a message, in grams or cups. You check every line before it is saved."
      />
      <TextField
        label="Recipe text"
        lines={8}
        placeholder={
          'Such as:\n\nVictoria sponge\nServes 10\n225g butter, softened\n1 cup sugar\n4 large eggs'
        }
        autoCorrect={false}
        value={text}
        onChange={change}
        hint={describePasteLength(text, locale)}
        error={refusal && (hasTried || text.trim()) ? refusal : undefined}
      />
      {text === '' && (
        <Button label="Paste from clipboard" icon={ClipboardPaste} variant="soft" onPress={paste} />
      )}
    </InnerScreen>
  );
}
