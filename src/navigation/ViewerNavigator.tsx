import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { StackParams } from './types';
import { useNavigationTheme } from './useNavigationTheme';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { SharedAccountScreen } from '../screens/shared/SharedAccountScreen';
import { ViewerHomeScreen } from '../screens/shared/ViewerHomeScreen';

type ViewerParams = Pick<StackParams, 'SharedAccount'> & {
  ViewerHome: undefined;
  Setup: undefined;
};

const Stack = createNativeStackNavigator<ViewerParams>();

/** The screens of an invited user who has not completed Setup. */
export function ViewerNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ViewerHome">
          {({ navigation }) => <ViewerHomeScreen onSetUp={() => navigation.navigate('Setup')} />}
        </Stack.Screen>
        <Stack.Screen name="SharedAccount" component={SharedAccountScreen} />
        <Stack.Screen name="Setup">
          {({ navigation }) => <SetupScreen onCancel={navigation.goBack} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
