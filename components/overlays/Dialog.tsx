import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Question } from '../../contexts/ConfirmContext';
import { SPACING } from '../../theme/shape';
import { Button, type ButtonVariant } from '../buttons/Button';
import { useAnnouncement } from '../feedback/useAnnouncement';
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
  const { top, bottom } = useSafeAreaInsets();
  const [answer, setAnswer] = useState<{ choice: number | null }>();
  const choose = (choice: number | null): void => setAnswer(first => first ?? { choice });
  const cancel = (): void => choose(null);
  useAnnouncement(title);

  return (
    <Modal
      isVisible={!answer}
      // iOS drops a native modal that is presented while a share sheet or picker is closing.
      coverScreen={false}
      hasBackdrop={false}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      onBackButtonPress={cancel}
      onModalHide={() => onAnswered(answer?.choice ?? null)}
      style={{ margin: 0 }}
    >
      <View
        className="flex-1 justify-center px-gutter"
        style={{ paddingTop: top + SPACING.gutter, paddingBottom: bottom + SPACING.gutter }}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={cancel}
          className="absolute inset-0 bg-scrim/50"
        />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          collapsable={false}
          onAccessibilityEscape={cancel}
          className="max-h-full w-full max-w-sm self-center rounded-sheet bg-card"
        >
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
      </View>
    </Modal>
  );
}
