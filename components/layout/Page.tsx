import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClearanceContext, useBottomMargin } from './clearance';

interface PageProps {
  children: ReactNode;
  clearance?: number;
}

/** The ground of every screen: clear of the status bar, the notch and the keyboard. */
export function Page({ children, clearance }: PageProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  return (
    // Edge to edge, Android no longer resizes the window for the keyboard, so both phones pad.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-page"
        style={{ paddingTop: Math.max(top, 12), paddingLeft: left, paddingRight: right }}
      >
        <ClearanceContext value={clearance ?? bottomMargin}>{children}</ClearanceContext>
      </View>
    </KeyboardAvoidingView>
  );
}
