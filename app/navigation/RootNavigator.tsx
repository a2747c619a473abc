import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import { darkNavigationTheme, lightNavigationTheme } from '@/constants/theme';
import { type AuthStage, useAuthStage } from '@/context/auth';
import { useAppTheme } from '@/hooks/useAppTheme';

import { navigationRef } from './navigationRef';
import { SIGNED_IN_SCREENS } from './signedInScreens';
import type { RootStackParamList, ScreenProps } from './types';
import { useDeferredLinking } from './useDeferredLinking';
import { ONBOARDING_SCREENS, SIGNED_OUT_SCREENS } from '../auth/screens';

type ScreenName = keyof RootStackParamList;
type ScreenComponents = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

const SCREENS_BY_STAGE: Record<AuthStage, ScreenComponents> = {
  signedOut: SIGNED_OUT_SCREENS,
  onboarding: ONBOARDING_SCREENS,
  signedIn: SIGNED_IN_SCREENS,
};

// By default iOS 26 goes back on a swipe anywhere, including a stroke on the signature pad.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderScreens(screens: ScreenComponents): ReactElement[] {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name as ScreenName} component={component as ComponentType} />
  ));
}

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  const stage = useAuthStage();
  const linking = useDeferredLinking(stage === 'signedIn');

  return (
    <NavigationContainer
      key={stage}
      ref={navigationRef}
      linking={linking}
      theme={theme.dark ? darkNavigationTheme : lightNavigationTheme}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {renderScreens(SCREENS_BY_STAGE[stage])}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
