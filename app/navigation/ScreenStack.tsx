import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { ScreenBoundary } from './ScreenBoundary';
import type { ScreenList } from './screenList';

const Stack = createNativeStackNavigator();

export function ScreenStack({ screens, first }: { screens: ScreenList; first?: string }): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={first}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {Object.entries(screens).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
