import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './TabBar';
import type { ScreenProps, TabParams } from './types';
import { useUserState } from '../hooks/useUserState';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SharedScreen } from '../screens/shared/SharedScreen';
import { TransactionsScreen } from '../screens/transactions/TransactionsScreen';
import { selectVisibleLedger } from '../store/selectors';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const hasAccount = useUserState((state) =>
    [...selectVisibleLedger(state).accounts.values()].some((account) => !account.archived),
  );
  // A transaction needs an account, so the first tap on the add button creates one.
  const add = (): void => navigation.navigate(hasAccount ? 'TransactionForm' : 'AccountForm');

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} onAdd={add} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Accounts" component={AccountsScreen} />
      <Tab.Screen name="Transactions" component={TransactionsScreen} />
      <Tab.Screen name="Shared" component={SharedScreen} />
    </Tab.Navigator>
  );
}
