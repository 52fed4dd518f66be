import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomMargin } from './clearance';
import { Column } from './Column';
import { useIsTyping } from './useIsTyping';

const ABOVE_KEYBOARD = 12;

interface FooterProps {
  children: ReactNode;
  /** Without the hairline above. */
  plain?: boolean;
}

/** A screen's main actions, pinned within reach of the thumb and above the keyboard. */
export function Footer({ children, plain }: FooterProps): ReactElement {
  const typing = useIsTyping();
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
