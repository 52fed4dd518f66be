import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SNUG_TEXT_GROWTH, Text } from '../text/Text';
import { TAB_BAR_HEIGHT, useBottomMargin } from './clearance';
import { Column } from './Column';
import { Page } from './Page';
import { PageBody, type PageBodyProps } from './PageBody';

/** Leaves room for the sync indicator too. */
const ABOVE_TAB_BAR = 48;
const LONG_TITLE = 22;

interface TabScreenProps extends PageBodyProps {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  actions?: ReactNode;
}

export function TabScreen({ title, eyebrow, actions, ...body }: TabScreenProps): ReactElement {
  return (
    <Page clearance={useBottomMargin() + TAB_BAR_HEIGHT + ABOVE_TAB_BAR}>
      <Column className="flex-row items-center gap-3 pb-2.5 pt-1">
        <View className="min-h-target flex-1 justify-center">
          {eyebrow ? <Text variant="note">{eyebrow}</Text> : null}
          <Text
            variant={title.length > LONG_TITLE ? 'subhead' : 'title'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={SNUG_TEXT_GROWTH}
          >
            {title}
          </Text>
        </View>
        {actions}
      </Column>
      <PageBody {...body} />
    </Page>
  );
}
