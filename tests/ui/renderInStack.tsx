import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { DesignProvider } from '@/components/ui/DesignProvider';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { Text } from '@/components/ui/Text';
import { i18n } from '@/locales/i18n';

const TestStack = createNativeStackNavigator();

function PreviousScreen(): ReactElement {
  return <Text>Previous screen</Text>;
}

/** Renders `component` as the second screen of a stack, under the design system's providers. */
export async function renderInStack(component: ComponentType): Promise<void> {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  await i18n.changeLanguage('en');

  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <DesignProvider>
        <OverlayProvider>
          <NavigationContainer
            initialState={{ routes: [{ name: 'Previous' }, { name: 'Current' }] }}
          >
            <TestStack.Navigator screenOptions={{ headerShown: false }}>
              <TestStack.Screen name="Previous" component={PreviousScreen} />
              <TestStack.Screen name="Current" component={component} />
            </TestStack.Navigator>
          </NavigationContainer>
        </OverlayProvider>
      </DesignProvider>
    </QueryClientProvider>,
  );
}
