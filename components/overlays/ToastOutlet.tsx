import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIFT } from '../../theme/shape';
import { TextButton } from '../buttons/TextButton';
import { Icon } from '../graphics/Icon';
import { TAB_BAR_HEIGHT, useBottomMargin } from '../layout/clearance';
import { Column } from '../layout/Column';
import { TOUCHES } from '../layout/touches';
import { Text } from '../text/Text';
import { ShownToastContext, type ShownToast } from './ToastProvider';

const ICONS = { done: CircleCheck, warning: TriangleAlert, error: CircleAlert };
const ENTRANCE = FadeIn.duration(140);
const GAP = 12;

function ToastCard({ message, action, tone = 'done', dismiss }: ShownToast): ReactElement {
  return (
    <View
      className="min-h-12 flex-row items-center gap-4 rounded-notice border border-on-night/20 bg-night px-4"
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
            dismiss();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** Above the tab bar or footer, or at the top while a sheet is open. Only its action takes a tap. */
export function ToastOutlet({ atTop }: { atTop: boolean }): ReactElement {
  const toast = useContext(ShownToastContext);
  const margins = {
    paddingTop: useSafeAreaInsets().top + GAP,
    paddingBottom: Math.max(useBottomMargin() + TAB_BAR_HEIGHT, toast?.floor ?? 0) + GAP,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, TOUCHES.childrenOnly]}
    >
      <Column
        role="status"
        className={atTop ? 'mb-auto' : 'mt-auto'}
        style={[TOUCHES.childrenOnly, margins]}
      >
        {toast && (
          <Animated.View key={toast.message} entering={ENTRANCE} style={TOUCHES.childrenOnly}>
            <ToastCard {...toast} />
          </Animated.View>
        )}
      </Column>
    </KeyboardAvoidingView>
  );
}
