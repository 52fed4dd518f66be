import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useBottomMargin } from './clearance';
import { Column } from './Column';

const ABOVE_KEYBOARD = 12;

function onKeyboardChange(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** A screen's main actions, pinned within reach of the thumb and above the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const typing = useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
  const bottomMargin = useBottomMargin();
  return (
    <View
      className="border-t border-hairline pt-3"
      style={{ paddingBottom: typing ? ABOVE_KEYBOARD : bottomMargin }}
    >
      <Column className="gap-2">{children}</Column>
    </View>
  );
}
