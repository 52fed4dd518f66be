import './global.css';
import { useEffect, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { ServicesContext } from './contexts/ServicesContext';
import type { Services } from './services/services';

export function App({ services }: { services: Services }): ReactElement {
  useEffect(() => services.device.hideSplash(), [services]);
  return (
    <ServicesContext value={services}>
      <View className="flex-1 items-center justify-center bg-page">
        <Text className="font-serif text-display text-ink">Crumbcoat</Text>
      </View>
    </ServicesContext>
  );
}
