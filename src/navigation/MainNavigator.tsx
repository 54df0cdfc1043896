import {
  NavigationContainer,
  type InitialState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement, type Ref } from 'react';

import { TabNavigator } from './TabNavigator';
import { PAGE_ROUTES, SHEET_ROUTES, type Routes } from './routes';
import type { StackParams } from './types';
import { useNavigationTheme } from './useNavigationTheme';
import { useSession } from '../context/AppContext';
import type { Drafts } from '../database/drafts';

const Stack = createNativeStackNavigator<StackParams>();

export type NavigationRef = Ref<NavigationContainerRef<StackParams>>;

/** The screens of a user who has completed Setup. */
export function MainNavigator({ navigationRef }: { navigationRef: NavigationRef }): ReactElement {
  const { drafts } = useSession();
  const theme = useNavigationTheme();
  const [initialState] = useState(() => buildInitialState(drafts));

  return (
    <NavigationContainer ref={navigationRef} initialState={initialState} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {renderScreens(PAGE_ROUTES)}
        <Stack.Group
          screenOptions={{
            presentation: 'transparentModal',
            animation: 'fade',
            animationDuration: 200,
          }}
        >
          {renderScreens(SHEET_ROUTES)}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderScreens(routes: Routes): ReactElement[] {
  return Object.entries(routes).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name as keyof StackParams}
      component={component as ComponentType}
    />
  ));
}

/** Reopens the forms that were being filled in when the app last stopped. */
function buildInitialState(drafts: Drafts): InitialState | undefined {
  const openRoutes = drafts.listOpenRoutes();
  return openRoutes.length > 0 ? { routes: [{ name: 'Tabs' }, ...openRoutes] } : undefined;
}
