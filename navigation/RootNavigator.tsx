import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { SheetHost } from '../components/overlays/SheetHost';
import { useServices } from '../contexts/ServicesContext';
import { useAppSelector } from '../hooks/useStore';
import { BusinessSetupScreen } from '../screens/setup/BusinessSetupScreen';
import { EnterCodeScreen } from '../screens/sign-in/EnterCodeScreen';
import { FirstSyncScreen } from '../screens/sign-in/FirstSyncScreen';
import { WelcomeScreen } from '../screens/sign-in/WelcomeScreen';
import { selectStage, type Stage } from '../store/selectors/account';
import type { Area } from './area';
import { customersArea } from './areas/customers';
import { documentsArea } from './areas/documents';
import { insightsArea } from './areas/insights';
import { ordersArea } from './areas/orders';
import { pantryArea } from './areas/pantry';
import { recipesArea } from './areas/recipes';
import { settingsArea } from './areas/settings';
import { timeArea } from './areas/time';
import { RestWhileHidden } from './RestWhileHidden';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator();

/** Each stage opens on its first screen, and can reach no other stage's. */
const SCREENS: Record<Stage, Area> = {
  signedOut: { Welcome: WelcomeScreen, EnterCode: EnterCodeScreen },
  firstSync: { FirstSync: FirstSyncScreen },
  setup: { BusinessSetup: BusinessSetupScreen },
  open: {
    Tabs: TabNavigator,
    ...ordersArea,
    ...documentsArea,
    ...pantryArea,
    ...recipesArea,
    ...customersArea,
    ...timeArea,
    ...insightsArea,
    ...settingsArea,
  },
};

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
            // Area has already matched each screen to its route's params.
            <Stack.Screen key={name} name={name} component={screen as ComponentType} />
          ))}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
