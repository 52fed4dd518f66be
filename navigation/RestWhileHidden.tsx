import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '../hooks/useStore';
import type { AppStore } from '../store/createStore';

type Navigation = NativeStackNavigationProp<ParamListBase>;

const heardWhileShown = (store: AppStore, navigation: Navigation): AppStore => ({
  ...store,
  subscribe(listener) {
    const inStack = navigation.getParent<Navigation | undefined>() ?? navigation;
    const stops = [
      store.subscribe(() => navigation.isFocused() && listener()),
      navigation.addListener('focus', listener),
      // A swipe back uncovers the screen before it has the focus.
      inStack.addListener('transitionStart', listener),
    ];
    return () => stops.forEach(stop => stop());
  },
});

/** Screens stay mounted behind the one in front. This spares them every save until they are back. */
export function RestWhileHidden({ children }: { children: ReactElement }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation<Navigation>();
  const [restingStore] = useState(() => heardWhileShown(store, navigation));
  return <Provider store={restingStore}>{children}</Provider>;
}
