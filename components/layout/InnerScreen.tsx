import { useIsFocused, useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme/shape';
import { IconButton } from '../buttons/IconButton';
import { useToastsAbove } from '../overlays/useToastsAbove';
import { SNUG_TEXT_GROWTH, Text } from '../text/Text';
import { Column } from './Column';
import { Footer } from './Footer';
import { Page } from './Page';
import { PageBody, type PageBodyProps } from './PageBody';
import { TapShield } from './TapShield';

interface InnerScreenProps extends PageBodyProps {
  title: string;
  /** At the top right: a TextButton or IconButtons. */
  action?: ReactNode;
  footer?: ReactNode;
  /** Changes whenever a tap on the footer gives its buttons a new meaning. */
  footerStage?: string;
  /** Replaces going back; null leaves the button out. */
  onBack?: (() => void) | null;
}

export function InnerScreen({
  title,
  action,
  footer,
  footerStage,
  onBack,
  ...body
}: InnerScreenProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const measureFooter = useToastsAbove(isFocused && Boolean(footer));
  return (
    <Page clearance={footer ? SPACING.gutter : undefined}>
      <Column className="h-12 flex-row items-center justify-between">
        <View className="-ml-2.5">
          {onBack !== null && (
            <IconButton
              icon={ChevronLeft}
              label="Back"
              variant="plain"
              onPress={onBack ?? (() => navigation.goBack())}
            />
          )}
        </View>
        <View
          className={clsx(
            'absolute inset-y-0 justify-center',
            action ? 'inset-x-20' : 'inset-x-14',
          )}
        >
          <Text
            variant="section"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={SNUG_TEXT_GROWTH}
            className="text-center"
          >
            {title}
          </Text>
        </View>
        <View className="flex-row items-center">{action}</View>
      </Column>
      <PageBody {...body} />
      {footer ? (
        <View onLayout={measureFooter}>
          <Footer>
            {footer}
            <TapShield key={`${isFocused} ${footerStage}`} />
          </Footer>
        </View>
      ) : null}
    </Page>
  );
}
