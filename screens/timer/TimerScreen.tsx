import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/buttons/IconButton';
import { TextButton } from '../../components/buttons/TextButton';
import { useBottomMargin } from '../../components/layout/clearance';
import { Column } from '../../components/layout/Column';
import { SNUG_TEXT_GROWTH, Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/params';
import { selectRunningSession } from '../../store/selectors/timer';
import { TimerPanel } from './clock/TimerPanel';
import { RecentWork } from './entries/RecentWork';
import { useTimeEntrySheet } from './entries/useTimeEntrySheet';
import { TimerNotices } from './TimerNotices';

/** The one dark screen, so it has a frame of its own. */
export function TimerScreen({ navigation }: ScreenProps<'Timer'>): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const isFocused = useIsFocused();
  const orderId = useAppSelector(state => selectRunningSession(state)?.orderId);
  const { edit, sheet } = useTimeEntrySheet();

  return (
    <View className="flex-1 bg-night" style={{ paddingTop: Math.max(top, 12) }}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Column className="h-12 flex-row items-center">
        <View className="flex-1">
          <IconButton
            icon={ChevronLeft}
            label="Back"
            variant="night"
            onPress={() => navigation.goBack()}
          />
        </View>
        <Text
          variant="section"
          colour="onNight"
          role="heading"
          maxFontSizeMultiplier={SNUG_TEXT_GROWTH}
        >
          Timer
        </Text>
        <View className="flex-1 items-end">
          {orderId ? (
            <TextButton
              label="Order"
              spokenLabel="Open order"
              colour="onNightSoft"
              onPress={() => navigation.navigate('Order', { orderId })}
            />
          ) : null}
        </View>
      </Column>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <Column className="pb-6 pt-1">
          <TimerPanel onCorrect={edit} />
        </Column>
        <View className="grow rounded-t-sheet bg-page pt-4" style={{ paddingBottom: bottomMargin }}>
          <Column className="gap-3">
            <TimerNotices onCheck={edit} />
            <RecentWork onEdit={edit} />
          </Column>
        </View>
      </ScrollView>
      {sheet}
    </View>
  );
}
