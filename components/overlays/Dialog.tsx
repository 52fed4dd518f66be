import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import type { Question } from '../../contexts/ConfirmContext';
import { Button, type ButtonVariant } from '../buttons/Button';
import { Text } from '../text/Text';

const FADE_MS = 140;

function variantOf(main: boolean, danger = false): ButtonVariant {
  if (main) return danger ? 'danger' : 'primary';
  return danger ? 'dangerOutline' : 'soft';
}

interface DialogProps {
  question: Question;
  /** Called once the dialog has gone, with the position of the choice, or null for none. */
  onAnswered: (choice: number | null) => void;
}

export function Dialog({ question, onAnswered }: DialogProps): ReactElement {
  const { title, message, choices, cancelLabel = 'Cancel' } = question;
  const { width, height } = useWindowDimensions();
  const [answer, setAnswer] = useState<{ choice: number | null }>();
  const choose = (choice: number | null): void => setAnswer(first => first ?? { choice });
  const cancel = (): void => choose(null);

  return (
    <Modal
      isVisible={!answer}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={FADE_MS}
      backdropOpacity={0.5}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      customBackdrop={
        <Pressable accessible={false} tabIndex={-1} onPress={cancel} className="flex-1 bg-scrim" />
      }
      onBackButtonPress={cancel}
      onModalHide={() => onAnswered(answer?.choice ?? null)}
    >
      <View className="max-h-full w-full max-w-sm self-center rounded-sheet bg-card">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-6">
          <Text variant="subhead" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text colour="muted">{message}</Text> : null}
          <View className="gap-2 pt-3">
            {choices.map(({ value, label, danger }, index) => (
              <Button
                key={value}
                label={label}
                variant={variantOf(index === 0, danger)}
                onPress={() => choose(index)}
              />
            ))}
            <Button label={cancelLabel} variant="outline" onPress={cancel} />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}
