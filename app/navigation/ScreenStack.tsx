import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { NotAllowedScreen, type NeededRole } from '@/components/NotAllowedScreen';
import { useHasRole } from '@/hooks/useSession';

import { ScreenBoundary } from './ScreenBoundary';
import type { ScreenList } from './screenList';

const Stack = createNativeStackNavigator();

function RoleGate({ needed, children }: { needed?: NeededRole; children: ReactNode }): ReactNode {
  const allowed = useHasRole(needed ?? 'viewer');
  return needed && !allowed ? <NotAllowedScreen needed={needed} /> : children;
}

export function ScreenStack({ screens, first }: { screens: ScreenList; first?: string }): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={first}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenBoundary>
          <RoleGate needed={screens[route.name as keyof ScreenList]?.role}>{children}</RoleGate>
        </ScreenBoundary>
      )}
    >
      {Object.entries(screens).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
