import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { SheetHost } from '../components/overlays/SheetHost';
import { useServices } from '../contexts/ServicesContext';
import { useAppSelector } from '../hooks/useStore';
import { selectStage } from '../store/selectors/account';
import { RestWhileHidden } from './RestWhileHidden';
import { SCREENS } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator();

export function RootNavigator(): ReactElement {
  const { device } = useServices();
  const stage = useAppSelector(selectStage);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => device.hideSplash()}
    >
      <SheetHost>
        <Stack.Navigator
          screenLayout={({ route, children }) =>
            // The tabs' frame announces bookings whatever is in front. Each tab rests by itself.
            route.name === 'Tabs' ? children : <RestWhileHidden>{children}</RestWhileHidden>
          }
          screenOptions={{ headerShown: false }}
        >
          {Object.entries(SCREENS[stage]).map(([name, screen]) => (
            // SCREENS has already matched each screen to its route's params.
            <Stack.Screen key={name} name={name} component={screen as ComponentType} />
          ))}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
