import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { ToastContext, type ShowToast, type ToastOptions } from '../../contexts/ToastContext';
import { LIFT } from '../../theme/shape';
import { TextButton } from '../buttons/TextButton';
import { Icon } from '../graphics/Icon';
import { TAB_BAR_HEIGHT, useBottomMargin } from '../layout/clearance';
import { Column } from '../layout/Column';
import { TOUCHES } from '../layout/touches';
import { Text } from '../text/Text';

const ICONS = { done: CircleCheck, warning: TriangleAlert, error: CircleAlert };
const GLANCE_MS = 3_500;
const READ_AND_ACT_MS = 8_000;
const ENTRANCE = FadeInDown.duration(180);

interface Toast extends ToastOptions {
  message: string;
}

function ToastCard({ toast, onDone }: { toast: Toast; onDone: () => void }): ReactElement {
  const { message, action, tone = 'done' } = toast;
  return (
    <View
      className="min-h-12 flex-row items-center gap-4 rounded-notice bg-night px-4"
      style={[LIFT.floating, TOUCHES.childrenOnly]}
    >
      <View className="flex-1 flex-row items-center gap-2.5 py-3" style={TOUCHES.none}>
        <Icon icon={ICONS[tone]} size={18} colour="onNightSoft" />
        <Text variant="link" colour="onNight" className="flex-1">
          {message}
        </Text>
      </View>
      {action && (
        <TextButton
          label={action.label}
          colour="onNightSoft"
          onPress={() => {
            onDone();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** Shows the latest message above the tab bar or footer. Only its action takes a tap. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const marginBottom = useBottomMargin() + TAB_BAR_HEIGHT + 12;

  const show = useCallback<ShowToast>((message, options) => {
    setToast({ message, ...options });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const brief = !toast.action && (toast.tone ?? 'done') === 'done';
    const timer = setTimeout(() => setToast(null), brief ? GLANCE_MS : READ_AND_ACT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, TOUCHES.childrenOnly]}
      >
        <Column role="status" className="mt-auto" style={TOUCHES.childrenOnly}>
          {toast && (
            <Animated.View
              key={toast.message}
              entering={ENTRANCE}
              style={[TOUCHES.childrenOnly, { marginBottom }]}
            >
              <ToastCard toast={toast} onDone={() => setToast(null)} />
            </Animated.View>
          )}
        </Column>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}
