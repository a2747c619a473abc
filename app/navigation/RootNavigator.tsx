import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import { darkNavigationTheme, lightNavigationTheme } from '@/constants/theme';
import { useUserId } from '@/context/auth';
import { useAppTheme } from '@/hooks/useAppTheme';

import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { SIGNED_IN_SCREENS } from './signedInScreens';
import type { RootStackParamList, ScreenProps } from './types';
import { SIGNED_OUT_SCREENS } from '../auth/screens';

type ScreenName = keyof RootStackParamList;
type ScreenComponents = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderScreens(screens: ScreenComponents): ReactElement[] {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name as ScreenName} component={component as ComponentType} />
  ));
}

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  const isSignedIn = useUserId() !== undefined;

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme.dark ? darkNavigationTheme : lightNavigationTheme}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {renderScreens(isSignedIn ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
