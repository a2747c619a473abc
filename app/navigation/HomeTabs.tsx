import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar } from '@/components/ui/FloatingTabBar';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { useHasRole } from '@/context/auth';

import type { HomeTabParamList } from './types';
import { MyClassesScreen } from '../classes/MyClassesScreen';
import { DiscoverScreen } from '../discover/DiscoverScreen';
import { ManageScreen } from '../manage/ManageScreen';
import { PaymentsScreen } from '../payments/PaymentsScreen';
import { ProfileScreen } from '../profile/ProfileScreen';

const TAB_DATA_MAX_AGE_MS = 60_000;

const Tab = createBottomTabNavigator<HomeTabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={size}
        tone={focused ? 'primary' : 'secondary'}
      />
    ),
  };
}

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const isCoach = useHasRole('coach');
  const queryClient = useQueryClient();

  // A visited tab stays mounted, so returning to it does not refetch on mount.
  function refetchOutdatedQueries(): void {
    void queryClient.refetchQueries(
      { type: 'active', predicate: (query) => query.isStaleByTime(TAB_DATA_MAX_AGE_MS) },
      { cancelRefetch: false },
    );
  }

  return (
    <Tab.Navigator
      initialRouteName={isCoach ? 'Manage' : 'Discover'}
      backBehavior="initialRoute"
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenListeners={{ focus: refetchOutdatedQueries }}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={createTabOptions(t('common.tabs.discover'), 'compass-outline', 'compass')}
      />
      <Tab.Screen
        name="MyClasses"
        component={MyClassesScreen}
        options={createTabOptions(
          t('common.tabs.myClasses'),
          'calendar-month-outline',
          'calendar-month',
        )}
      />
      <Tab.Screen
        name="Payments"
        component={PaymentsScreen}
        options={createTabOptions(t('common.tabs.payments'), 'wallet-outline', 'wallet')}
      />
      {isCoach && (
        <Tab.Screen
          name="Manage"
          component={ManageScreen}
          options={createTabOptions(t('common.tabs.manage'), 'whistle-outline', 'whistle')}
        />
      )}
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('common.tabs.profile'), 'account-outline', 'account')}
      />
    </Tab.Navigator>
  );
}
