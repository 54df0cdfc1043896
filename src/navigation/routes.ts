import type { ComponentType } from 'react';

import type { ScreenProps, StackParams } from './types';
import { AccountFormScreen } from '../screens/accounts/AccountFormScreen';
import { RecurringRuleFormScreen } from '../screens/recurring/RecurringRuleFormScreen';
import { RecurringRulesScreen } from '../screens/recurring/RecurringRulesScreen';
import { TransactionFormScreen } from '../screens/transactionForm/TransactionFormScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CategoryFormScreen } from '../screens/categories/CategoryFormScreen';
import { PayeeFormScreen } from '../screens/payees/PayeeFormScreen';
import { PayeesScreen } from '../screens/payees/PayeesScreen';
import { PinPromptScreen } from '../screens/privateSpace/PinPromptScreen';
import { CurrenciesScreen } from '../screens/settings/CurrenciesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

export type Routes = { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };

/** Screens that are pushed on the stack. iOS cannot push one while a sheet is open. */
export const PAGE_ROUTES: Routes = {
  // Accounts and transactions

  // Planning
  RecurringRules: RecurringRulesScreen,

  // Reports

  // Private space

  // Sharing

  // Settings
  Settings: SettingsScreen,
  Currencies: CurrenciesScreen,
  Categories: CategoriesScreen,
  Payees: PayeesScreen,
  Privacy: PrivacyScreen,

  // Sync and security

  // Tools
};

/** Forms, presented as sheets. */
export const SHEET_ROUTES: Routes = {
  // Accounts and transactions
  AccountForm: AccountFormScreen,
  TransactionForm: TransactionFormScreen,

  // Planning
  RecurringRuleForm: RecurringRuleFormScreen,

  // Private space
  PinPrompt: PinPromptScreen,

  // Sharing

  // Settings
  CategoryForm: CategoryFormScreen,
  PayeeForm: PayeeFormScreen,
};
