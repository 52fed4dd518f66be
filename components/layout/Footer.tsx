import clsx from 'clsx';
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

interface FooterProps {
  children: ReactNode;
  /** Without the hairline above. */
  plain?: boolean;
}

/** A screen's main actions, pinned within reach of the thumb and above the keyboard. */
export function Footer({ children, plain }: FooterProps): ReactElement {
  const typing = useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
  const bottomMargin = useBottomMargin();
  return (
    <View
      className={clsx('pt-3', !plain && 'border-t border-hairline')}
      style={{ paddingBottom: typing ? ABOVE_KEYBOARD : bottomMargin }}
    >
      <Column className="gap-2">{children}</Column>
    </View>
  );
}
