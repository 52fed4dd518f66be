import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ClearanceContext } from './clearance';
import { Column } from './Column';
import { useKeepInputInView } from './useKeepInputInView';
import { usePullToRefresh, type Refresh } from './usePullToRefresh';

export interface PageBodyProps {
  children: ReactNode;
  /** Stays under the title while the rest scrolls: a search field, filters. */
  pinned?: ReactNode;
  /** Turn off for a child that scrolls by itself, such as a List. It then has no margins. */
  scroll?: boolean;
  onRefresh?: Refresh;
}

export function PageBody({
  children,
  pinned,
  scroll = true,
  onRefresh,
}: PageBodyProps): ReactElement {
  const clearance = useContext(ClearanceContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const scroller = useRef<ScrollView>(null);
  const { scrollProps, contentRef } = useKeepInputInView(y => scroller.current?.scrollTo({ y }));
  return (
    <>
      {pinned ? <Column className="gap-3 pb-2 pt-1">{pinned}</Column> : null}
      {scroll ? (
        <ScrollView
          ref={scroller}
          {...scrollProps}
          scrollEventThrottle={16}
          tabIndex={0}
          contentContainerClassName="grow"
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
        >
          <Column ref={contentRef} className="grow gap-3 pt-1" style={{ paddingBottom: clearance }}>
            {children}
          </Column>
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
    </>
  );
}
